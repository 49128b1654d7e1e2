import { colord } from 'colord';
import { useId } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import type { Drawing, Gradient, Layer, Paint } from '../types';

function renderGradient(gradient: Gradient, id: string) {
  // react-native-svg ignores the alpha of `stopColor` on Android.
  const stops = gradient.stops.map(({ offset, color }, index) => (
    <Stop
      key={index}
      offset={offset}
      stopColor={colord(color).alpha(1).toHex()}
      stopOpacity={colord(color).alpha()}
    />
  ));
  if (gradient.kind === 'radial') {
    const [x, y] = gradient.center;
    return (
      <RadialGradient key={id} id={id} cx={x} cy={y} fx={x} fy={y} r={gradient.radius}>
        {stops}
      </RadialGradient>
    );
  }
  const { start, end } = gradient;
  return (
    <LinearGradient key={id} id={id} x1={start[0]} y1={start[1]} x2={end[0]} y2={end[1]}>
      {stops}
    </LinearGradient>
  );
}

function collectGradients(layers: Layer[]): Gradient[] {
  const paints = layers.flatMap(({ fill, stroke }) => [fill, stroke]);
  return [...new Set(paints.filter((paint) => typeof paint === 'object'))];
}

interface LayerGroupProps {
  drawing: Drawing;
  transform?: string;
}

/** Renders a drawing inside an `Svg`. */
export function LayerGroup({ drawing, transform }: LayerGroupProps) {
  const { background, clipPath, decoration = [], foreground = [] } = drawing;
  const idPrefix = `layer${useId().replace(/\W/g, '')}`;
  const clipId = `${idPrefix}-clip`;
  const gradients = collectGradients([...background, ...decoration, ...foreground]);
  const getGradientId = (gradient: Gradient) => `${idPrefix}-${gradients.indexOf(gradient)}`;
  const resolvePaint = (paint: Paint = 'none') =>
    typeof paint === 'string' ? paint : `url(#${getGradientId(paint)})`;

  const renderLayer = (layer: Layer, index: number) => (
    <Path
      key={index}
      d={layer.path}
      fill={resolvePaint(layer.fill)}
      fillOpacity={layer.opacity}
      stroke={resolvePaint(layer.stroke)}
      strokeOpacity={layer.opacity}
      strokeWidth={layer.strokeWidth}
      strokeLinecap={layer.strokeCap ?? 'round'}
      strokeLinejoin={layer.strokeCap === 'square' ? 'miter' : 'round'}
      transform={layer.transform}
    />
  );
  const hasDecoration = decoration.length > 0;

  return (
    <>
      <Defs>
        {gradients.map((gradient) => renderGradient(gradient, getGradientId(gradient)))}
        {hasDecoration && (
          <ClipPath id={clipId}>
            <Path d={clipPath} />
          </ClipPath>
        )}
      </Defs>
      <G transform={transform}>
        {background.map(renderLayer)}
        {hasDecoration && <G clipPath={`url(#${clipId})`}>{decoration.map(renderLayer)}</G>}
        {foreground.map(renderLayer)}
      </G>
    </>
  );
}
