import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useAppState } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { CORE_PERMISSIONS } from '../common/permissionIcons';
import { OnboardingPage } from './OnboardingPage';
import { PermissionCard } from './PermissionCard';

export function PermissionsScreen({ navigation }: ScreenProps<'Permissions'>) {
  const { t } = useTranslation();
  const isComplete = useAppState((state) =>
    CORE_PERMISSIONS.every((name) => state.permissions[name]),
  );
  return (
    <OnboardingPage
      step={2}
      title={t('onboarding.permissionsTitle')}
      body={t('onboarding.permissionsBody')}
      button={
        <Button
          label={t(isComplete ? 'common.continue' : 'onboarding.skip')}
          variant={isComplete ? 'filled' : 'tinted'}
          onPress={() => navigation.navigate('Tips')}
        />
      }
    >
      <View style={styles.cards}>
        {CORE_PERMISSIONS.map((name) => (
          <PermissionCard key={name} name={name} />
        ))}
      </View>
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 12 },
});
