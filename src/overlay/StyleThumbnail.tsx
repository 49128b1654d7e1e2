import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_RECORDS } from '../domain/records';
import type { StyleId } from '../domain/styles';
import { StyleBackdrop } from './appearance';
import { OverlayPreview } from './OverlayPreview';
import { useStyleAppearance } from './useAppearance';

/** A style's keys and bar on its own backdrop. It fills the width of its parent. */
export const StyleThumbnail = memo(function StyleThumbnail(props: {
  styleId: StyleId;
  height: number;
}) {
  const appearance = useStyleAppearance(props.styleId, null);
  const size = Math.round(props.height * 0.235);
  const spacing = Math.round(size * 0.17);
  const config = {
    ...DEFAULT_RECORDS.overlayConfig,
    size,
    spacing,
    barHeight: 3 * size + 2 * spacing,
    thickness: Math.round(size * 0.68),
    showNumbers: false,
  };
  return (
    <View style={[styles.thumbnail, { height: props.height }]}>
      <StyleBackdrop appearance={appearance} />
      <OverlayPreview appearance={appearance} config={config} />
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
