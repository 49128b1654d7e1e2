import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { useRuntime } from '../../hooks/useRuntime';
import { PermissionBanner } from '../common/PermissionBanner';
import { CORE_PERMISSIONS } from '../common/permissionIcons';
import { AdBanner } from './AdBanner';
import { HeroCard } from './HeroCard';
import { TierBadge } from './TierBadge';
import { TileGrid } from './TileGrid';

export function HomeScreen() {
  const { t } = useTranslation();
  const { advertising } = useRuntime();
  useFocusEffect(useCallback(() => void advertising.showInterstitialIfDue(), [advertising]));
  return (
    <Screen title={t('common.appName')} accessory={<TierBadge />}>
      <View style={styles.content}>
        {CORE_PERMISSIONS.map((name) => (
          <PermissionBanner key={name} name={name} />
        ))}
        <HeroCard />
        <TileGrid />
        <AdBanner />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
});
