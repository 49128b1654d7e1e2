import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/ListRow';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { usePremiumGate } from '../../navigation/usePremiumGate';
import { selectIsPremium } from '../../store/selectors';

const TOGGLES = [
  { field: 'hideInGames', icon: { name: 'game-controller', color: 'purple' } },
  { field: 'hideInVideo', icon: { name: 'play', color: 'red' } },
] as const;

export const AutoHideGroup = memo(function AutoHideGroup() {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const requirePremium = usePremiumGate();
  const isPremium = useAppState(selectIsPremium);
  const settings = useAppState((state) => state.settings);
  return (
    <ListGroup header={t('smart.autoHide')} footer={t('smart.autoHideFooter')}>
      {TOGGLES.map(({ field, icon }) => (
        <SwitchRow
          key={field}
          icon={icon}
          title={t(`smart.${field}`)}
          isLocked={!isPremium}
          isOn={settings[field]}
          onChange={(isOn) =>
            requirePremium(() => void store.updateRecord('smartSettings', { [field]: isOn }))
          }
        />
      ))}
    </ListGroup>
  );
});
