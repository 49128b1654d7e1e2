import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { type Appearance, BarFace, SurfaceFace } from './appearance';
import { OverlayText } from './OverlayText';

export const LEVEL_BAR_WIDTH = MIN_TOUCH_SIZE;
const NUMBER_HEIGHT = 30;
/** The height that the number adds above the bar. */
export const NUMBER_BLOCK_HEIGHT = NUMBER_HEIGHT + SPACING.sm;

interface LevelBarFaceProps {
  appearance: Appearance;
  pct: number;
  thickness: number;
  barHeight: number;
  showNumbers: boolean;
  isCall?: boolean;
  isAnimating?: boolean;
}

/** The drawing of the level bar and its number. */
export function LevelBarFace(props: LevelBarFaceProps) {
  const { appearance, pct, thickness, barHeight, showNumbers, isCall, isAnimating } = props;
  const mediaIcon = pct === 0 ? 'volume-mute' : 'volume-medium';
  return (
    <View style={styles.column}>
      {showNumbers && (
        <SurfaceFace appearance={appearance} radius={RADII.pill} style={styles.number}>
          <OverlayText
            appearance={appearance}
            variant="subhead"
            isStrong
            maxFontSizeMultiplier={1.25}
            style={styles.digits}
          >
            {pct}
          </OverlayText>
        </SurfaceFace>
      )}
      <BarFace
        appearance={appearance}
        width={thickness}
        height={barHeight}
        ratio={pct / 100}
        direction="up"
        icon={isCall ? 'call' : mediaIcon}
        isAnimating={isAnimating}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: SPACING.sm },
  number: {
    width: LEVEL_BAR_WIDTH,
    height: NUMBER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  digits: { fontVariant: ['tabular-nums'] },
});
