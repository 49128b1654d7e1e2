import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAppState } from '../../hooks/useRuntime';
import { selectIsPremium } from '../../store/selectors';

/** Draws nothing for a premium user. */
export function PremiumBanner({ text }: { text: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useAppState(selectIsPremium)) return null;
  const action = { label: t('common.unlock'), onPress: () => navigation.navigate('Paywall') };
  return <Banner text={text} tone="accent" icon="lock-closed" action={action} />;
}
