import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

/** A drawn landscape that fills its parent. Its light and dark areas show any transparency. */
export const Wallpaper = memo(function Wallpaper() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <LinearGradient colors={['#5AA9FF', '#A9B8FF', '#FFD3B8']} style={StyleSheet.absoluteFill} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 360 240" preserveAspectRatio="xMidYMax slice">
          <Circle cx={168} cy={140} r={34} fill="#FFF4DC" opacity={0.9} />
          <Path d="M0 150C50 118 96 126 150 156S270 150 360 112V240H0Z" fill="#8C86F0" />
          <Path d="M0 190C70 150 130 196 200 180S310 150 360 170V240H0Z" fill="#5856D6" />
          <Path d="M0 214C80 190 150 226 230 210S320 198 360 206V240H0Z" fill="#2C2F8F" />
        </Svg>
      </View>
    </View>
  );
});
