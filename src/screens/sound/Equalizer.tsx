import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../components/AppText';
import { SliderThumb, THUMB_SIZE } from '../../components/SliderRow';
import { BAND_FREQUENCIES_HZ, BAND_RANGE } from '../../domain/records';
import { useColors } from '../../hooks/useColors';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useIsRightToLeft } from '../../hooks/useRuntime';
import { useSlider } from '../../hooks/useSlider';
import { RADII, SPACING } from '../../theme/metrics';
import { ResponseCurve } from './ResponseCurve';

const FADER_HEIGHT = 200;
const TRAVEL = FADER_HEIGHT - THUMB_SIZE;

function formatFrequency(frequencyHz: number, t: TFunction): string {
  return frequencyHz < 1000
    ? t('units.hz', { value: frequencyHz })
    : t('units.khz', { value: frequencyHz / 1000 });
}

/** The left-to-right mark keeps the sign on the left of the digits in Arabic text. */
function formatGain(gainDb: number): string {
  if (gainDb === 0) return '0';
  return `\u200E${gainDb > 0 ? '+' : '−'}${Math.abs(gainDb)}`;
}

interface FaderProps {
  label: string;
  gainDb: number;
  isDisabled: boolean;
  onChange(gainDb: number, isFinal: boolean): void;
}

function Fader({ label, gainDb, isDisabled, onChange }: FaderProps) {
  const { t } = useTranslation();
  const { track } = useColors();
  const { gesture, accessibilityProps, ratio } = useSlider({
    label,
    value: gainDb,
    valueText: t('units.db', { value: formatGain(gainDb) }),
    range: BAND_RANGE,
    direction: 'up',
    travel: TRAVEL,
    travelInset: THUMB_SIZE / 2,
    isDisabled,
    onChange,
  });
  return (
    <GestureDetector gesture={gesture}>
      <View {...accessibilityProps} style={styles.fader}>
        <View style={[styles.track, { backgroundColor: track }]} />
        <View style={{ transform: [{ translateY: (1 - ratio) * TRAVEL }] }}>
          <SliderThumb />
        </View>
      </View>
    </GestureDetector>
  );
}

function LabelRow({ labels, isStrong }: { labels: string[]; isStrong?: boolean }) {
  return (
    <View aria-hidden style={styles.row}>
      {labels.map((label, index) => (
        <AppText
          key={index}
          variant={isStrong ? 'footnote' : 'caption'}
          color={isStrong ? 'text' : 'secondaryText'}
          isStrong={isStrong}
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

interface EqualizerProps {
  bands: number[];
  isDisabled: boolean;
  onChange(bandIndex: number, gainDb: number, isFinal: boolean): void;
}

export function Equalizer({ bands, isDisabled, onChange }: EqualizerProps) {
  const { t } = useTranslation();
  const { size, viewProps } = useMeasuredSize();
  const labels = BAND_FREQUENCIES_HZ.map((frequencyHz) => formatFrequency(frequencyHz, t));
  const bandsFromLeft = useIsRightToLeft() ? [...bands].reverse() : bands;
  return (
    <View style={styles.equalizer}>
      <LabelRow labels={bands.map(formatGain)} isStrong />
      <View {...viewProps} style={[styles.row, isDisabled && styles.disabled]}>
        <ResponseCurve
          bands={bandsFromLeft}
          width={size.width}
          height={FADER_HEIGHT}
          travel={TRAVEL}
        />
        {labels.map((label, index) => (
          <Fader
            key={label}
            label={label}
            gainDb={bands[index] ?? 0}
            isDisabled={isDisabled}
            onChange={(gainDb, isFinal) => onChange(index, gainDb, isFinal)}
          />
        ))}
      </View>
      <LabelRow labels={labels} />
    </View>
  );
}

const styles = StyleSheet.create({
  equalizer: { paddingVertical: SPACING.md, gap: SPACING.sm },
  row: { flexDirection: 'row' },
  label: { flex: 1, fontVariant: ['tabular-nums'] },
  fader: { flex: 1, height: FADER_HEIGHT, alignItems: 'center' },
  track: { position: 'absolute', width: 4, height: FADER_HEIGHT, borderRadius: RADII.pill },
  disabled: { opacity: 0.4 },
});
