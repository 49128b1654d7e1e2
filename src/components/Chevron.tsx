import { memo } from 'react';

import { useColors } from '../hooks/useColors';
import { useIsRightToLeft } from '../hooks/useRuntime';
import { Icon } from './Icon';

/** Points in the reading direction. */
export const Chevron = memo(function Chevron() {
  const name = useIsRightToLeft() ? 'chevron-back' : 'chevron-forward';
  return <Icon name={name} size={18} color={useColors().chevron} />;
});
