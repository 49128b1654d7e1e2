import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useRuntime } from '../../hooks/useRuntime';
import { TargetFace } from '../../overlay/TargetFace';
import { useStyleAppearance } from '../../overlay/useAppearance';
import { PALETTES } from '../../theme/colors';
import { TipsGroup } from '../common/TipsGroup';
import { OnboardingPage } from './OnboardingPage';

export function TipsScreen() {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const appearance = useStyleAppearance('classic', PALETTES.navy.accentFill);
  const finishOnboarding = () => void store.updateRecord('appSettings', { onboarded: true });
  return (
    <OnboardingPage
      step={3}
      illustration={
        <View style={styles.illustration}>
          <TargetFace target="power" appearance={appearance} size={88} roundness={30} />
        </View>
      }
      title={t('onboarding.tipsTitle')}
      body={t('onboarding.tipsBody')}
      button={<Button label={t('onboarding.start')} onPress={finishOnboarding} />}
    >
      <TipsGroup />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
});
