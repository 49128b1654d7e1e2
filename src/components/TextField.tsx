import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '../hooks/useColors';
import { useAppState } from '../hooks/useRuntime';
import { selectLanguage } from '../store/selectors';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { getTextStyle } from '../theme/typography';

export function TextField({ label, style, ...props }: TextInputProps & { label: string }) {
  const colors = useColors();
  const language = useAppState(selectLanguage);
  const { fontFamily, fontSize } = getTextStyle('body', language);
  // Unlike that of Text, the alignment of TextInput is physical on Android.
  const textAlign = language === 'ar' ? 'right' : 'left';
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accentText}
      {...props}
      style={[styles.input, { fontFamily, fontSize, textAlign, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
