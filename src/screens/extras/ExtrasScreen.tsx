import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/ListRow';
import { LockedArea } from '../../components/LockedArea';
import { Screen } from '../../components/Screen';
import { DIM_RANGE } from '../../domain/records';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { usePremiumGate } from '../../navigation/usePremiumGate';
import { selectIsPremium } from '../../store/selectors';
import { PercentSliderRow } from '../common/PercentSliderRow';
import { PermissionBanner } from '../common/PermissionBanner';
import { PremiumBanner } from '../common/PremiumBanner';
import { TileIllustration, WidgetIllustration } from './Illustrations';
import { InstructionGroup } from './InstructionGroup';

function DimGroup() {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const requirePremium = usePremiumGate();
  const isPremium = useAppState(selectIsPremium);
  const dimPct = useAppState((state) => state.settings.dimPct);
  return (
    <>
      <LockedArea name={t('extras.dim')} isLocked={!isPremium} onPress={() => requirePremium()}>
        <ListGroup footer={t('extras.dimFooter')}>
          <PercentSliderRow
            label={t('extras.dim')}
            value={dimPct}
            range={DIM_RANGE}
            isDisabled={!isPremium}
            onChange={(extraDimPct, isFinal) =>
              store.editRecord('extrasSettings', { extraDimPct }, isFinal)
            }
          />
        </ListGroup>
      </LockedArea>
      {dimPct > 0 && <PermissionBanner name="overlay" text={t('extras.overlayMissing')} />}
    </>
  );
}

export function ExtrasScreen() {
  const { t } = useTranslation();
  const { store, device } = useRuntime();
  const requirePremium = usePremiumGate();
  const isPremium = useAppState(selectIsPremium);
  const { hasProximitySensor, canRequestWidget, canRequestTile } = useAppState(
    (state) => state.capabilities,
  );
  const isProximityOn = useAppState((state) => state.settings.isProximityOn) && hasProximitySensor;
  const widgetAction = {
    label: t('extras.addWidget'),
    onPress: () => requirePremium(device.requestWidget),
  };
  const tileAction = {
    label: t('extras.addTile'),
    onPress: () => requirePremium(device.requestTile),
  };

  return (
    <Screen title={t('extras.title')}>
      <PremiumBanner text={t('extras.locked')} />
      {isProximityOn && (
        <PermissionBanner name="accessibility" text={t('messages.accessibilityRequired')} />
      )}
      <ListGroup footer={t(hasProximitySensor ? 'extras.proximityFooter' : 'extras.noSensor')}>
        <SwitchRow
          icon={{ name: 'hand-right', color: 'orange' }}
          title={t('extras.proximity')}
          isLocked={!isPremium}
          isDisabled={!hasProximitySensor}
          isOn={isProximityOn}
          onChange={(proximityOff) =>
            requirePremium(() => void store.updateRecord('extrasSettings', { proximityOff }))
          }
        />
      </ListGroup>
      <DimGroup />
      <InstructionGroup
        header={t('extras.widget')}
        illustration={<WidgetIllustration />}
        steps={[t('extras.widgetStep1'), t('extras.widgetStep2')]}
        action={canRequestWidget ? widgetAction : undefined}
      />
      <InstructionGroup
        header={t('extras.tile')}
        illustration={<TileIllustration />}
        steps={[t('extras.tileStep1'), t('extras.tileStep2')]}
        action={canRequestTile ? tileAction : undefined}
      />
    </Screen>
  );
}
