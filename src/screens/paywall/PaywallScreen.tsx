import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { formatRemainingTime } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { Offer } from './Offer';
import { BenefitList, StyleShowcase } from './Showcase';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { device, advertising } = useRuntime();
  const tier = useAppState((state) => state.tier);
  const [isJustUnlocked, setIsJustUnlocked] = useState(false);
  const tierText =
    tier.kind !== 'free' &&
    t(`paywall.tierBody.${tier.kind}`, {
      remaining: formatRemainingTime(tier.endsAt - device.getClock().now, t),
    });
  // The holder of an ad pass can still subscribe.
  const hasOffer = tier.kind === 'free' || (tier.kind === 'adPass' && !isJustUnlocked);

  useEffect(() => advertising.setInterstitialAllowed(false), [advertising]);

  return (
    <Screen title={t('paywall.title')} hasLargeTitle={false}>
      <StyleShowcase />
      {hasOffer ? (
        <>
          <AppText role="heading" variant="subtitle" isCentered>
            {t('paywall.subtitle')}
          </AppText>
          <BenefitList />
          {tierText && <Banner text={tierText} tone="success" icon="checkmark-circle" />}
          <Offer onUnlocked={() => setIsJustUnlocked(true)} />
        </>
      ) : (
        <>
          <View>
            <EmptyState
              icon="checkmark-circle"
              iconColor="green"
              title={t(isJustUnlocked ? 'paywall.successTitle' : 'paywall.activeTitle')}
              body={tierText || undefined}
            >
              <Button label={t('common.continue')} onPress={navigation.goBack} />
            </EmptyState>
          </View>
          <BenefitList />
        </>
      )}
    </Screen>
  );
}
