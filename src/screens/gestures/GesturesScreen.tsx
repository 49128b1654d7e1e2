import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../../components/Dialog';
import type { IconSpec } from '../../components/IconSquare';
import { ListGroup } from '../../components/ListGroup';
import { LinkRow, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { getBoundAction, getTargets, isPremiumGesture, setBinding } from '../../domain/bindings';
import { type ActionId, GESTURE_IDS, type GestureId } from '../../domain/records';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { usePremiumGate } from '../../navigation/usePremiumGate';
import { selectIsPremium } from '../../store/selectors';
import { ActionSheet } from './ActionSheet';
import { TargetSelector } from './TargetSelector';

const GESTURE_ICONS: Record<GestureId, IconSpec> = {
  tap: { name: 'ellipse', color: 'blue' },
  double: { name: 'radio-button-on', color: 'indigo' },
  long: { name: 'timer', color: 'orange' },
  swipeUp: { name: 'arrow-up', color: 'green' },
  swipeDown: { name: 'arrow-down', color: 'teal' },
};

export function GesturesScreen() {
  const { t } = useTranslation();
  const { store, advertising } = useRuntime();
  const showDialog = useShowDialog();
  const requirePremium = usePremiumGate();
  const isPremium = useAppState(selectIsPremium);
  const bindings = useAppState((state) => state.records.gestureBindings);
  const [target, setTarget] = useState(getTargets(store.getState().records.overlayConfig.mode)[0]);
  const [sheet, setSheet] = useState({ gesture: 'tap' as GestureId, isVisible: false });
  const closeSheet = () => setSheet({ ...sheet, isVisible: false });

  function bindAction(action: ActionId) {
    const binding = { target, gesture: sheet.gesture, action };
    void store.updateRecord('gestureBindings', setBinding(bindings, binding));
    advertising.setInterstitialAllowed(true);
    closeSheet();
  }

  function confirmReset() {
    showDialog({
      title: t('gestures.resetTitle'),
      body: t('gestures.resetBody'),
      confirm: {
        label: t('common.reset'),
        isDestructive: true,
        onPress: () => void store.updateRecord('gestureBindings', []),
      },
    });
  }

  function renderGesture(gesture: GestureId) {
    const action = getBoundAction(bindings, target, gesture);
    const actionName = t(`actions.${action}`);
    const isLocked = isPremiumGesture(gesture) && !isPremium;
    const openSheet = () => setSheet({ gesture, isVisible: true });
    return (
      <LinkRow
        key={gesture}
        icon={GESTURE_ICONS[gesture]}
        title={t(`gestures.names.${gesture}`)}
        value={
          isLocked && action !== 'none'
            ? t('gestures.pausedAction', { action: actionName })
            : actionName
        }
        isLocked={isLocked}
        onPress={() => (isLocked ? requirePremium(openSheet) : openSheet())}
      />
    );
  }

  return (
    <Screen title={t('gestures.title')}>
      <TargetSelector value={target} onChange={setTarget} />
      <ListGroup header={t(`gestures.targets.${target}`)} footer={t('gestures.footer')}>
        {GESTURE_IDS.map(renderGesture)}
      </ListGroup>
      <ListGroup>
        <ListRow title={t('common.reset')} titleColor="destructiveText" onPress={confirmReset} />
      </ListGroup>
      <ActionSheet
        title={t(`gestures.names.${sheet.gesture}`)}
        isVisible={sheet.isVisible}
        value={getBoundAction(bindings, target, sheet.gesture)}
        onSelect={bindAction}
        onClose={closeSheet}
      />
    </Screen>
  );
}
