import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconSquare } from '../../components/IconSquare';
import { useColors } from '../../hooks/useColors';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { RADII, SPACING } from '../../theme/metrics';
import { type Tile, TILES } from './tiles';

const MAX_COMPACT_WIDTH = 350;

function TileButton({ tile }: { tile: Tile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useRuntime();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isCompact = useWindowDimensions().width <= MAX_COMPACT_WIDTH;
  const summary = useAppState((state) => tile.getSummary(state, t));
  return (
    <Pressable
      role="button"
      onPress={() => tile.open(navigation, store.getState())}
      style={({ pressed }) => [
        styles.tile,
        isCompact && styles.compactTile,
        isLargeText && styles.fullWidthTile,
        { backgroundColor: pressed ? colors.pressed : colors.group },
      ]}
    >
      <IconSquare {...tile.icon} size={32} />
      <View style={styles.texts}>
        <AppText variant={isCompact ? 'footnote' : 'subhead'} isStrong>
          {t(`home.tiles.${tile.id}`)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {summary}
        </AppText>
      </View>
    </Pressable>
  );
}

export function TileGrid() {
  return (
    <View style={styles.grid}>
      {TILES.map((tile) => (
        <TileButton key={tile.id} tile={tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexBasis: '30%', padding: 12, gap: SPACING.sm, borderRadius: RADII.sheet },
  compactTile: { paddingHorizontal: 9 },
  fullWidthTile: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flexShrink: 1 },
});
