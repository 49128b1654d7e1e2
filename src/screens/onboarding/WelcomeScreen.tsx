import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { selectLanguage } from '../../store/selectors';
import { LANGUAGE_OPTIONS } from '../common/languages';
import { OnboardingPage } from './OnboardingPage';
import { TuckDemo } from './TuckDemo';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { store } = useRuntime();
  return (
    <OnboardingPage
      step={1}
      illustration={<TuckDemo />}
      title={t('onboarding.welcomeTitle')}
      body={t('onboarding.welcomeBody')}
      button={
        <Button label={t('common.continue')} onPress={() => navigation.navigate('Permissions')} />
      }
    >
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={useAppState(selectLanguage)}
        onChange={(language) => void store.updateRecord('appSettings', { language })}
      />
    </OnboardingPage>
  );
}
