import { memo } from 'react';

import type { IconName } from '../../../components/Icon';
import type { Appearance } from '../types';
import { KeyBody } from './KeyBody';

const DEFAULT_ROUNDNESS = 32;

interface KeyFaceProps {
  appearance: Appearance;
  size: number;
  /** The corner radius, from 0 to 50 percent of `size`. */
  roundness?: number;
  icon: IconName;
  isAnimating?: boolean;
}

export const KeyFace = memo(function KeyFace({
  roundness = DEFAULT_ROUNDNESS,
  isAnimating = false,
  ...props
}: KeyFaceProps) {
  return <KeyBody {...props} roundness={roundness} isAnimating={isAnimating} />;
});
