import Ionicons from '@expo/vector-icons/Ionicons';
import type { StyleProp, TextStyle } from 'react-native';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size: number;
  color: string;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph. The control that contains it supplies the accessible label. */
export function Icon(props: IconProps) {
  return <Ionicons aria-hidden {...props} />;
}
