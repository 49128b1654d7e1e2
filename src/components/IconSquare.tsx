import { StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';

export interface IconSpec {
  name: IconName;
  color: ColorName;
}

export function IconSquare({ name, color, size = 29 }: IconSpec & { size?: number }) {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: size * 0.24 };
  return (
    <View style={[styles.square, shape, { backgroundColor: colors[color] }]}>
      <Icon name={name} size={Math.round(size * 0.6)} color={colors.onFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
