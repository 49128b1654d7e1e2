import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PIN_LENGTH } from '../../domain/pin';
import { useColors } from '../../hooks/useColors';
import { playHaptic } from '../../services/haptics';
import { RADII, SPACING, SPRINGS } from '../../theme/metrics';

const KEY_ROWS = ['123', '456', '789'];
const KEY_SIZE = 72;
const SHORT_WINDOW = { maxHeight: 680, keySize: 56 };
const SHAKE_SPRING = { ...SPRINGS.control, damping: 12, stiffness: 900, velocity: 600 };

interface PinPadProps {
  /** Each increase shakes the dots. */
  errorCount: number;
  isDisabled?: boolean;
  onComplete(pin: string): void;
}

export function PinPad({ errorCount, isDisabled = false, onComplete }: PinPadProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isShortWindow = useWindowDimensions().height <= SHORT_WINDOW.maxHeight;
  const keySize = isShortWindow ? SHORT_WINDOW.keySize : KEY_SIZE;
  const keyShape = { width: keySize, height: keySize };
  const [digits, setDigits] = useState('');
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (errorCount === 0) return;
    playHaptic('error');
    offset.set(-1);
    offset.set(withSpring(0, SHAKE_SPRING));
  }, [errorCount, offset]);

  function addDigit(digit: string) {
    const pin = digits + digit;
    playHaptic('selection');
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onComplete(pin);
  }

  const renderKey = (digit: string) => (
    <Pressable
      key={digit}
      role="button"
      disabled={isDisabled}
      onPress={() => addDigit(digit)}
      style={({ pressed }) => [
        styles.key,
        keyShape,
        { backgroundColor: pressed ? colors.track : colors.pressed },
      ]}
    >
      <AppText variant="title" isStrong maxFontSizeMultiplier={1.15}>
        {digit}
      </AppText>
    </Pressable>
  );

  // A keypad has the same order in both writing directions.
  return (
    <View style={[styles.pad, { direction: 'ltr' }, isDisabled && styles.disabled]}>
      <Animated.View
        accessible
        role="img"
        aria-live="polite"
        aria-label={t('pin.progress', { entered: digits.length })}
        style={[styles.dots, shakeStyle]}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { borderColor: colors.text },
              index < digits.length && { backgroundColor: colors.text },
            ]}
          />
        ))}
      </Animated.View>
      {KEY_ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {[...row].map(renderKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={keyShape} />
        {renderKey('0')}
        <Pressable
          role="button"
          aria-label={t('pin.backspace')}
          disabled={isDisabled}
          onPress={() => setDigits(digits.slice(0, -1))}
          style={({ pressed }) => [
            styles.key,
            keyShape,
            pressed && { backgroundColor: colors.pressed },
          ]}
        >
          <Icon name="backspace-outline" size={28} color={colors.text} />
        </Pressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center', gap: 12 },
  dots: { flexDirection: 'row', gap: 20, marginBottom: SPACING.sm },
  dot: { width: 14, height: 14, borderRadius: RADII.pill, borderWidth: 1.5 },
  row: { flexDirection: 'row', gap: SPACING.lg },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  disabled: { opacity: 0.35 },
});
