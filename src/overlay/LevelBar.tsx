import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { VolumeStream } from '../domain/deviceState';
import { getUsableArea } from '../domain/geometry';
import { PERCENT_RANGE } from '../domain/records';
import { getVolumePct, type VolumeRequest } from '../domain/volumeLevels';
import { useAppState, useRuntime } from '../hooks/useRuntime';
import { formatPercent } from '../i18n/format';
import { LEVEL_BAR_WIDTH, LevelBarFace, NUMBER_BLOCK_HEIGHT } from './LevelBarFace';
import { useAppearance, useIsAnimating } from './useAppearance';
import { useOverlaySlider } from './useOverlaySlider';

export function LevelBar({ stream }: { stream: VolumeStream }) {
  const { t } = useTranslation();
  const { volume, popover } = useRuntime();
  const pct = useAppState((state) => getVolumePct(state.volumes[stream]));
  const shape = useAppState(({ records: { overlayConfig }, display }) => ({
    thickness: overlayConfig.thickness,
    showNumbers: overlayConfig.showNumbers,
    barHeight: Math.min(
      overlayConfig.barHeight,
      getUsableArea(display).height - NUMBER_BLOCK_HEIGHT,
    ),
  }));
  const changeVolume = (request: VolumeRequest) =>
    popover.showMessage(volume.changeVolume(stream, request));
  const { gesture, accessibilityProps } = useOverlaySlider({
    label: t(stream === 'call' ? 'bars.calls' : 'bars.media'),
    value: pct,
    valueText: formatPercent(pct),
    range: PERCENT_RANGE,
    direction: 'up',
    travel: shape.barHeight,
    onChange: (nextPct) => changeVolume({ kind: 'set', pct: nextPct }),
    onAdjust: (direction) => changeVolume({ kind: 'step', direction }),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="overlay-level"
        aria-live="polite"
        {...accessibilityProps}
        style={{ width: LEVEL_BAR_WIDTH }}
      >
        <LevelBarFace
          {...shape}
          appearance={useAppearance()}
          pct={pct}
          isCall={stream === 'call'}
          isAnimating={useIsAnimating()}
        />
      </View>
    </GestureDetector>
  );
}
