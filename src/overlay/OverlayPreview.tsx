import { StyleSheet, View } from 'react-native';

import { getTargets } from '../domain/bindings';
import { WINDOW_PADDING } from '../domain/geometry';
import type { OverlayConfig } from '../domain/records';
import { SPACING } from '../theme/metrics';
import type { Appearance } from './appearance';
import { LevelBarFace } from './LevelBarFace';
import { TargetFace } from './TargetFace';

const SAMPLE_LEVEL_PCT = 60;

interface KeysPreviewProps {
  appearance: Appearance;
  config: Pick<OverlayConfig, 'mode' | 'size' | 'spacing' | 'roundness' | 'alpha'>;
}

/** The real keys or bubble, as a picture that takes no touches. */
export function KeysPreview({ appearance, config }: KeysPreviewProps) {
  const { mode, size, spacing, roundness, alpha } = config;
  return (
    <View
      aria-hidden
      needsOffscreenAlphaCompositing
      style={[styles.keys, { gap: spacing, opacity: 1 - alpha / 100 }]}
    >
      {getTargets(mode).map((target) => (
        <TargetFace
          key={target}
          target={target}
          appearance={appearance}
          size={size}
          roundness={roundness}
        />
      ))}
    </View>
  );
}

interface OverlayPreviewProps extends KeysPreviewProps {
  config: KeysPreviewProps['config'] &
    Pick<OverlayConfig, 'barHeight' | 'thickness' | 'showNumbers'>;
}

/** The keys and the level bar. */
export function OverlayPreview({ appearance, config }: OverlayPreviewProps) {
  const { barHeight, thickness, showNumbers } = config;
  return (
    <View aria-hidden style={styles.row}>
      <LevelBarFace
        appearance={appearance}
        pct={SAMPLE_LEVEL_PCT}
        barHeight={barHeight}
        thickness={thickness}
        showNumbers={showNumbers}
      />
      <KeysPreview appearance={appearance} config={config} />
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { padding: WINDOW_PADDING },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: WINDOW_PADDING,
  },
});
