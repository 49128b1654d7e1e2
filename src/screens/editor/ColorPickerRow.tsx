import { colord, type HslaColor } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SliderRow } from '../../components/SliderRow';
import { useColors } from '../../hooks/useColors';
import { playHaptic } from '../../services/haptics';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { PercentSliderRow } from '../common/PercentSliderRow';

const SWATCHES = [
  { name: 'blue', hex: '#007AFF' },
  { name: 'green', hex: '#34C759' },
  { name: 'yellow', hex: '#FFCC00' },
  { name: 'orange', hex: '#FF9500' },
  { name: 'red', hex: '#FF3B30' },
  { name: 'pink', hex: '#FF6FAE' },
  { name: 'purple', hex: '#AF52DE' },
  { name: 'white', hex: '#FFFFFF' },
] as const;
const HUE_COLORS = ['#F00', '#FF0', '#0F0', '#0FF', '#00F', '#F0F', '#F00'] as const;
const HUE_RANGE = { min: 0, max: 360 };

interface SwatchProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
}

function Swatch({ label, isSelected, onPress, children }: SwatchProps) {
  const colors = useColors();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={({ pressed }) => [styles.touchArea, pressed && styles.pressed]}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    >
      <View style={[styles.ring, { borderColor: isSelected ? colors.accentText : 'transparent' }]}>
        <View style={[styles.swatch, { borderColor: colors.separator }]}>{children}</View>
      </View>
    </Pressable>
  );
}

/** Keeps its own HSL value, because a hex color loses the hue at black, white and gray. */
function CustomColorSliders({
  initialColor,
  onChange,
}: {
  initialColor: string;
  onChange(color: string): void;
}) {
  const { t } = useTranslation();
  const [hsl, setHsl] = useState(() => colord(initialColor).toHsl());
  const toHex = (change: Partial<HslaColor>) => colord({ ...hsl, ...change }).toHex();

  function changeColor(change: Partial<HslaColor>) {
    setHsl({ ...hsl, ...change });
    onChange(toHex(change));
  }

  return (
    <>
      <SliderRow
        label={t('editor.hue')}
        value={hsl.h}
        valueText={`${hsl.h}°`}
        range={HUE_RANGE}
        trackColors={HUE_COLORS}
        onChange={(h) => changeColor({ h })}
      />
      <PercentSliderRow
        label={t('editor.saturation')}
        value={hsl.s}
        trackColors={[toHex({ s: 0 }), toHex({ s: 100 })]}
        onChange={(s) => changeColor({ s })}
      />
      <PercentSliderRow
        label={t('editor.lightness')}
        value={hsl.l}
        trackColors={[toHex({ l: 0 }), toHex({ l: 50 }), toHex({ l: 95 })]}
        onChange={(l) => changeColor({ l })}
      />
    </>
  );
}

interface ColorPickerRowProps {
  color: string | null;
  onChange(color: string | null): void;
}

export function ColorPickerRow({ color, onChange }: ColorPickerRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  // `toHex` is lowercase and the swatches are uppercase, so a custom color never equals a swatch.
  const isCustom = color !== null && !SWATCHES.some(({ hex }) => hex === color);
  const selectCustom = () => onChange(colord(color ?? SWATCHES[0].hex).toHex());
  return (
    <View>
      <AppText style={styles.label}>{t('editor.color')}</AppText>
      <View role="radiogroup" aria-label={t('editor.color')} style={styles.swatches}>
        <Swatch
          label={t('editor.styleColor')}
          isSelected={color === null}
          onPress={() => onChange(null)}
        >
          <Icon name="color-wand" size={18} color={colors.secondaryText} />
        </Swatch>
        {SWATCHES.map(({ name, hex }) => (
          <Swatch
            key={name}
            label={t(`editor.colors.${name}`)}
            isSelected={color === hex}
            onPress={() => onChange(hex)}
          >
            <View style={[StyleSheet.absoluteFill, { backgroundColor: hex }]} />
          </Swatch>
        ))}
        <Swatch label={t('editor.customColor')} isSelected={isCustom} onPress={selectCustom}>
          <LinearGradient
            colors={['#FFCC00', '#FF2D55', '#5856D6', '#5AC8FA']}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
          <Icon name="eyedrop" size={16} color={colors.onFill} />
        </Swatch>
      </View>
      {isCustom && <CustomColorSliders initialColor={color} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.md, paddingTop: 12 },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
  touchArea: {
    // Just under a fifth: at exactly 20%, rounding makes Yoga wrap after four on some widths.
    width: '19.9%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.pill },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  pressed: { opacity: 0.6 },
});
