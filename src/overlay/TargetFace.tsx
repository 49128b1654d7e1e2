import { getBoundAction } from '../domain/bindings';
import type { TargetId } from '../domain/records';
import { useAppState } from '../hooks/useRuntime';
import { type Appearance, BubbleFace, KeyFace } from './appearance';
import { ACTION_ICONS } from './icons';

interface TargetFaceProps {
  target: TargetId;
  appearance: Appearance;
  size: number;
  roundness: number;
  isAnimating?: boolean;
}

/** A key or the bubble, with the icon of its tap action. */
export function TargetFace({ target, roundness, ...faceProps }: TargetFaceProps) {
  const action = useAppState((state) => getBoundAction(state.settings.bindings, target, 'tap'));
  const icon = ACTION_ICONS[action];
  if (target !== 'bubble') return <KeyFace {...faceProps} roundness={roundness} icon={icon} />;
  return <BubbleFace {...faceProps} icon={action === 'openPanel' ? null : icon} />;
}
