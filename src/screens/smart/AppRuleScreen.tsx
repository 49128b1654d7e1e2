import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { useShowDialog } from '../../components/Dialog';
import { HeaderButton } from '../../components/HeaderButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { isEmptyRule } from '../../domain/appSearch';
import { isSameJson, upsertItem } from '../../domain/collections';
import type { AppRule } from '../../domain/records';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { useFormExit } from '../../navigation/useFormExit';
import { SPACING } from '../../theme/metrics';
import { PercentSliderRow } from '../common/PercentSliderRow';
import { PermissionBanner } from '../common/PermissionBanner';
import { PremiumBanner } from '../common/PremiumBanner';
import { AppIcon } from './AppIcon';

const INITIAL_LEVEL_PCT = 50;

export function AppRuleScreen({ route }: ScreenProps<'AppRule'>) {
  const { packageName, label } = route.params;
  const { t } = useTranslation();
  const { store } = useRuntime();
  const showDialog = useShowDialog();
  const rules = useAppState((state) => state.records.appRules);
  const storedRule = rules.find((other) => other.packageName === packageName);
  const isPaused = useAppState(
    ({ settings }) => storedRule && !settings.appRules.includes(storedRule),
  );
  const [initialRule] = useState<AppRule>(
    storedRule ?? { packageName, label, hide: false, volumePct: null, brightnessPct: null },
  );
  const [rule, setRule] = useState(initialRule);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const closeSavedForm = useFormExit(!isSameJson(rule, initialRule));
  const editRule = (change: Partial<AppRule>) => setRule({ ...rule, ...change });

  function storeRules(nextRules: AppRule[]) {
    void store.updateRecord('appRules', nextRules);
    closeSavedForm();
  }

  function saveRule() {
    setWasSubmitted(true);
    if (!isEmptyRule(rule)) storeRules(upsertItem(rules, { ...rule, label }, 'packageName'));
  }

  function confirmDelete() {
    showDialog({
      title: t('appRule.deleteTitle', { name: label }),
      confirm: {
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => storeRules(rules.filter((other) => other !== storedRule)),
      },
    });
  }

  return (
    <Screen
      title={t('appRule.title')}
      hasLargeTitle={false}
      action={<HeaderButton label={t('common.save')} onPress={saveRule} />}
    >
      <View style={styles.app}>
        <AppIcon packageName={packageName} size={64} />
        <AppText variant="subtitle" isCentered style={styles.label}>
          {label}
        </AppText>
      </View>
      {wasSubmitted && isEmptyRule(rule) && <Banner text={t('appRule.empty')} />}
      {isPaused && <PremiumBanner text={t('appRule.pausedNote')} />}
      <ListGroup>
        <SwitchRow
          icon={{ name: 'eye-off', color: 'indigo' }}
          title={t('appRule.hide')}
          isOn={rule.hide}
          onChange={(hide) => editRule({ hide })}
        />
      </ListGroup>
      <ListGroup footer={t('appRule.volumeFooter')}>
        <SwitchRow
          icon={{ name: 'volume-high', color: 'blue' }}
          title={t('appRule.setVolume')}
          isOn={rule.volumePct !== null}
          onChange={(isOn) => editRule({ volumePct: isOn ? INITIAL_LEVEL_PCT : null })}
        />
        {rule.volumePct !== null && (
          <PercentSliderRow
            label={t('appRule.volume')}
            value={rule.volumePct}
            step={5}
            onChange={(volumePct) => editRule({ volumePct })}
          />
        )}
      </ListGroup>
      <ListGroup footer={t('appRule.brightnessFooter')}>
        <SwitchRow
          icon={{ name: 'sunny', color: 'orange' }}
          title={t('appRule.setBrightness')}
          isOn={rule.brightnessPct !== null}
          onChange={(isOn) => editRule({ brightnessPct: isOn ? INITIAL_LEVEL_PCT : null })}
        />
        {rule.brightnessPct !== null && (
          <PercentSliderRow
            label={t('appRule.brightness')}
            value={rule.brightnessPct}
            step={5}
            onChange={(brightnessPct) => editRule({ brightnessPct })}
          />
        )}
      </ListGroup>
      {rule.brightnessPct !== null && <PermissionBanner name="writeSettings" />}
      {storedRule && (
        <ListGroup>
          <ListRow
            title={t('appRule.delete')}
            titleColor="destructiveText"
            onPress={confirmDelete}
          />
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  app: { alignItems: 'center', gap: SPACING.sm },
  label: { width: '100%' },
});
