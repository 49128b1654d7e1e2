import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useShowDialog } from '../../components/Dialog';
import { ListGroup } from '../../components/ListGroup';
import { LinkRow, ListRow, RadioRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useColors } from '../../hooks/useColors';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { usePermissionRequest } from '../../navigation/usePermissionRequest';
import { selectLanguage } from '../../store/selectors';
import { LANGUAGE_OPTIONS } from '../common/languages';
import { CORE_PERMISSIONS, PERMISSION_ICONS } from '../common/permissionIcons';
import { TipsGroup } from '../common/TipsGroup';

const LISTED_PERMISSIONS = [...CORE_PERMISSIONS, 'writeSettings'] as const;

function RestorePurchasesRow() {
  const { t } = useTranslation();
  const { entitlement } = useRuntime();
  const { chevron } = useColors();
  const showDialog = useShowDialog();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases() {
    setIsRestoring(true);
    const outcome = await entitlement.restorePurchases();
    setIsRestoring(false);
    showDialog({ title: t('paywall.restore'), body: t(`paywall.outcomes.${outcome}`) });
  }

  return (
    <ListRow
      icon={{ name: 'refresh', color: 'green' }}
      title={t('paywall.restore')}
      disabled={isRestoring}
      trailing={isRestoring && <ActivityIndicator aria-hidden color={chevron} />}
      onPress={() => void restorePurchases()}
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useRuntime();
  const requestPermission = usePermissionRequest();
  const language = useAppState(selectLanguage);
  const permissions = useAppState((state) => state.permissions);
  const tierKind = useAppState((state) => state.tier.kind);
  return (
    <Screen title={t('settings.title')}>
      <ListGroup header={t('settings.language')}>
        {LANGUAGE_OPTIONS.map(({ value, label }) => (
          <RadioRow
            key={value}
            title={label}
            isSelected={value === language}
            onPress={() => void store.updateRecord('appSettings', { language: value })}
          />
        ))}
      </ListGroup>
      <ListGroup header={t('settings.subscription')}>
        <LinkRow
          icon={{ name: 'sparkles', color: 'indigo' }}
          title={t('paywall.title')}
          value={t(`settings.tiers.${tierKind}`)}
          onPress={() => navigation.navigate('Paywall')}
        />
        <RestorePurchasesRow />
      </ListGroup>
      <ListGroup header={t('settings.permissions')} footer={t('settings.accessibilityFooter')}>
        {LISTED_PERMISSIONS.map((name) => (
          <LinkRow
            key={name}
            icon={PERMISSION_ICONS[name]}
            title={t(`permissions.${name}.title`)}
            value={t(permissions[name] ? 'common.on' : 'common.off')}
            onPress={() => requestPermission(name)}
          />
        ))}
      </ListGroup>
      <TipsGroup header={t('settings.help')} />
    </Screen>
  );
}
