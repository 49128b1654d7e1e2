import { Text, type TextProps } from 'react-native';

import { useColors } from '../hooks/useColors';
import { useAppState } from '../hooks/useRuntime';
import { selectLanguage } from '../store/selectors';
import type { ColorName } from '../theme/colors';
import { getTextStyle, type TextVariant } from '../theme/typography';

/** Titles are large already; beyond these font scales, single words would break across lines. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.3,
  title: 1.3,
  subtitle: 1.6,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isStrong?: boolean;
  isCentered?: boolean;
}

/** The only text component: it owns the font and the writing direction. */
export function AppText(props: AppTextProps) {
  const { variant = 'body', color = 'text', isStrong, isCentered, style, ...textProps } = props;
  const language = useAppState(selectLanguage);
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        getTextStyle(variant, language, isStrong),
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
