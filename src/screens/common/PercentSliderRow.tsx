import type { ComponentProps } from 'react';

import { SliderRow } from '../../components/SliderRow';
import type { Range } from '../../domain/math';
import { PERCENT_RANGE } from '../../domain/records';
import { formatPercent } from '../../i18n/format';

type PercentSliderRowProps = Omit<ComponentProps<typeof SliderRow>, 'valueText' | 'range'> & {
  range?: Range;
};

export function PercentSliderRow({ range = PERCENT_RANGE, ...props }: PercentSliderRowProps) {
  return <SliderRow {...props} range={range} valueText={formatPercent(props.value)} />;
}
