import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import type { Size } from '../../domain/geometry';
import { BAND_RANGE } from '../../domain/records';
import { useColors } from '../../hooks/useColors';

interface ResponseCurveProps extends Size {
  /** From left to right. */
  bands: number[];
  /** The height between the lowest and the highest gain. */
  travel: number;
}

/** A smooth line through the fader thumbs, shaded down or up to 0 dB. */
export function ResponseCurve({ bands, width, height, travel }: ResponseCurveProps) {
  const colors = useColors();
  const zeroY = height / 2;
  const columnWidth = width / bands.length;
  const ys = bands.map((gainDb) => zeroY - (gainDb / BAND_RANGE.max) * (travel / 2));
  const segments = ys.map((y, index) => {
    const controlX = index * columnWidth;
    return `C${controlX} ${ys[index - 1] ?? y} ${controlX} ${y} ${controlX + columnWidth / 2} ${y}`;
  });
  const curve = `M0 ${ys[0]}${segments.join('')}H${width}`;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Line x1={0} x2={width} y1={zeroY} y2={zeroY} stroke={colors.track} strokeDasharray="3 4" />
        <Path d={`${curve}V${zeroY}H0Z`} fill={colors.blue} opacity={0.16} />
        <Path d={curve} fill="none" stroke={colors.blue} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}
