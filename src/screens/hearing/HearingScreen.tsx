import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { LockedArea } from '../../components/LockedArea';
import { Screen } from '../../components/Screen';
import { SliderRow } from '../../components/SliderRow';
import { HEARING_RANGES } from '../../domain/records';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsPremium } from '../../store/selectors';
import { PercentSliderRow } from '../common/PercentSliderRow';
import { PermissionBanner } from '../common/PermissionBanner';
import { PremiumBanner } from '../common/PremiumBanner';
import { ChildLimitGroup } from './ChildLimitGroup';
import { ListeningCard } from './ListeningCard';

export function HearingScreen({ navigation }: ScreenProps<'Hearing'>) {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const isPremium = useAppState(selectIsPremium);
  const { thresholdPct, warnAfterMin } = useAppState((state) => state.records.hearingSettings);
  return (
    <Screen title={t('hearing.title')}>
      <PremiumBanner text={t('hearing.warningLocked')} />
      {isPremium && (
        <PermissionBanner name="notifications" text={t('hearing.notificationsMissing')} />
      )}
      {isPremium && <ListeningCard />}
      <LockedArea
        name={t('hearing.warning')}
        isLocked={!isPremium}
        onPress={() => navigation.navigate('Paywall')}
      >
        <ListGroup header={t('hearing.warning')} footer={t('hearing.warningFooter')}>
          <PercentSliderRow
            label={t('hearing.threshold')}
            value={thresholdPct}
            range={HEARING_RANGES.thresholdPct}
            step={5}
            isDisabled={!isPremium}
            onChange={(value, isFinal) =>
              store.editRecord('hearingSettings', { thresholdPct: value }, isFinal)
            }
          />
          <SliderRow
            label={t('hearing.warnAfter')}
            value={warnAfterMin}
            valueText={t('units.minutes', { count: warnAfterMin })}
            range={HEARING_RANGES.warnAfterMin}
            step={5}
            isDisabled={!isPremium}
            onChange={(value, isFinal) =>
              store.editRecord('hearingSettings', { warnAfterMin: value }, isFinal)
            }
          />
        </ListGroup>
      </LockedArea>
      <ChildLimitGroup />
    </Screen>
  );
}
