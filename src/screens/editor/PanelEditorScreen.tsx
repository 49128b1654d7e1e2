import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useShowDialog } from '../../components/Dialog';
import { HeaderButton } from '../../components/HeaderButton';
import { ListGroup } from '../../components/ListGroup';
import { LinkRow } from '../../components/ListRow';
import { PreviewStage } from '../../components/PreviewStage';
import { Screen } from '../../components/Screen';
import { isSameJson, upsertItem } from '../../domain/collections';
import type { PanelBar } from '../../domain/records';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { useFormExit } from '../../navigation/useFormExit';
import { SurfaceFace } from '../../overlay/appearance';
import { KeysPreview } from '../../overlay/OverlayPreview';
import { PANEL_PADDING } from '../../overlay/Panel';
import { PanelBarFace } from '../../overlay/PanelBarFace';
import { useAppearance } from '../../overlay/useAppearance';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { PanelBarRow } from './PanelBarRow';

function PanelPreview({ bars }: { bars: PanelBar[] }) {
  const appearance = useAppearance();
  const config = useAppState((state) => state.records.overlayConfig);
  return (
    <PreviewStage>
      <View style={styles.preview}>
        <SurfaceFace appearance={appearance} radius={RADII.card} style={styles.panel}>
          {bars.map(({ id, visible }) => visible && <PanelBarFace key={id} barId={id} />)}
        </SurfaceFace>
        <KeysPreview appearance={appearance} config={{ ...config, mode: 'bubble' }} />
      </View>
    </PreviewStage>
  );
}

export function PanelEditorScreen({ navigation }: ScreenProps<'PanelEditor'>) {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const showDialog = useShowDialog();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const storedBars = useAppState((state) => state.records.panelBars);
  const [bars, setBars] = useState(storedBars);
  const hasChanges = !isSameJson(bars, storedBars);
  const closeSavedForm = useFormExit(hasChanges);

  const reorderBars = (ordered: PanelBar[]) =>
    setBars(ordered.map((bar, order) => ({ ...bar, order })));

  function moveBar(bar: PanelBar, distance: number) {
    const ordered = bars.filter((other) => other.id !== bar.id);
    ordered.splice(Math.max(0, bar.order + distance), 0, bar);
    reorderBars(ordered);
  }

  function setBarVisible(bar: PanelBar, visible: boolean) {
    const nextBars = upsertItem(bars, { ...bar, visible }, 'id');
    if (nextBars.some((other) => other.visible)) setBars(nextBars);
    else showDialog({ title: t('panelEditor.lastBarTitle'), body: t('panelEditor.lastBarBody') });
  }

  function saveBars() {
    void store.updateRecord('panelBars', bars);
    closeSavedForm();
  }

  return (
    <Screen
      title={t('panelEditor.title')}
      hasLargeTitle={false}
      scrollRef={scrollRef}
      action={<HeaderButton label={t('common.save')} isDisabled={!hasChanges} onPress={saveBars} />}
      pinned={<PanelPreview bars={bars} />}
    >
      <ListGroup header={t('panelEditor.bars')} footer={t('panelEditor.footer')}>
        <View style={[styles.rows, { direction: 'ltr' }]}>
          <Sortable.Grid
            data={bars}
            customHandle
            overDrag="vertical"
            activeItemScale={1}
            dragActivationDelay={0}
            dragActivationFailOffset={MIN_TOUCH_SIZE}
            itemEntering={null}
            itemExiting={null}
            scrollableRef={scrollRef}
            onDragEnd={({ data }) => reorderBars(data)}
            renderItem={({ item }) => (
              <PanelBarRow
                bar={item}
                onVisibleChange={(visible) => setBarVisible(item, visible)}
                onMove={(distance) => moveBar(item, distance)}
              />
            )}
          />
        </View>
      </ListGroup>
      <ListGroup footer={t('panelEditor.editorFooter')}>
        <LinkRow
          icon={{ name: 'options', color: 'blue' }}
          title={t('editor.title')}
          onPress={() => navigation.navigate('EdgeEditor', undefined, { pop: true })}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  panel: { padding: PANEL_PADDING, paddingBottom: SPACING.sm },
  // Hides the separator of the last row.
  rows: { marginBottom: -1 },
});
