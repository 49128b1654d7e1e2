import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupFooter, GroupHeader } from '../../components/ListGroup';
import { ListScreen } from '../../components/Screen';
import { getReleasedStyles, type Style } from '../../domain/styles';
import { getLocalMonth } from '../../domain/time';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { usePremiumGate } from '../../navigation/usePremiumGate';
import { playHaptic } from '../../services/haptics';
import { SPACING } from '../../theme/metrics';
import { StyleCard } from './StyleCard';

const COLUMN_COUNT = 2;

interface GridRow {
  /** Set on the first row of a section. */
  header: 'styles.free' | 'styles.monthly' | 'common.premium' | null;
  cells: Style[];
}

function createSection(header: GridRow['header'], sectionStyles: Style[]): GridRow[] {
  return Array.from({ length: Math.ceil(sectionStyles.length / COLUMN_COUNT) }, (_, index) => ({
    header: index === 0 ? header : null,
    cells: sectionStyles.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  }));
}

function createRows(month: string): GridRow[] {
  const released = getReleasedStyles(month);
  return [
    ...createSection(
      'styles.free',
      released.filter((style) => !style.premium),
    ),
    ...createSection(
      'common.premium',
      released.filter((style) => style.premium && !style.releaseMonth),
    ),
    ...createSection('styles.monthly', released.filter((style) => style.releaseMonth).reverse()),
  ];
}

export function StylesScreen() {
  const { t } = useTranslation();
  const { store, advertising } = useRuntime();
  const requirePremium = usePremiumGate();
  const month = useAppState((state) => getLocalMonth(state.clock));

  const selectStyle = useCallback(
    (style: Style) => {
      function applyStyle() {
        playHaptic('selection');
        advertising.setInterstitialAllowed(true);
        void store.updateRecord('overlayConfig', { styleId: style.id });
      }
      if (style.premium) requirePremium(applyStyle);
      else applyStyle();
    },
    [advertising, requirePremium, store],
  );

  return (
    <ListScreen
      title={t('styles.title')}
      list={{
        data: createRows(month),
        initialNumToRender: 3,
        keyExtractor: (row) => row.cells.map((style) => style.id).join(),
        ListFooterComponent: <GroupFooter text={t('styles.monthlyFooter')} />,
        renderItem: ({ item: { header, cells }, index }) => (
          <View style={header && index > 0 && styles.section}>
            {header && <GroupHeader text={t(header)} />}
            <View style={styles.row}>
              {cells.map((style) => (
                <StyleCard key={style.id} style={style} onSelect={selectStyle} />
              ))}
              {cells.length < COLUMN_COUNT && <View style={styles.emptyCell} />}
            </View>
          </View>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
  row: { flexDirection: 'row', gap: 12, marginBottom: 12 },
  emptyCell: { flex: 1 },
});
