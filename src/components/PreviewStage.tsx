import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { RADII } from '../theme/metrics';
import { Wallpaper } from './Wallpaper';

const MAX_HEIGHT = 250;
const WINDOW_HEIGHT_RATIO = 0.3;
const MARGIN = 12;

/** A wallpaper card that shows `children` at their real size, or scaled down until they fit. */
export function PreviewStage({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const { size, viewProps } = useMeasuredSize();
  const scale = Math.min(1, (height - 2 * MARGIN) / Math.max(1, size.height));
  return (
    <View accessible role="img" aria-label={t('editor.preview')} style={[styles.stage, { height }]}>
      <Wallpaper />
      <View {...viewProps} aria-hidden style={{ transform: [{ scale }] }}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
});
