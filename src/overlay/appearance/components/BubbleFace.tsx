import { memo } from 'react';

import type { IconName } from '../../../components/Icon';
import type { Appearance } from '../types';
import { KeyBody } from './KeyBody';

const BUBBLE_ROUNDNESS = 50;

interface BubbleFaceProps {
  appearance: Appearance;
  size: number;
  /** Null draws the style's own bubble mark. */
  icon: IconName | null;
  isAnimating?: boolean;
}

export const BubbleFace = memo(function BubbleFace({
  isAnimating = false,
  ...props
}: BubbleFaceProps) {
  return <KeyBody {...props} roundness={BUBBLE_ROUNDNESS} isAnimating={isAnimating} />;
});
