import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';

const USES = [
  { id: 'lock', icon: { name: 'lock-closed', color: 'red' } },
  { id: 'shortcuts', icon: { name: 'flash', color: 'orange' } },
  { id: 'foreground', icon: { name: 'apps', color: 'blue' } },
] as const;

/** The disclosure that Play policy requires before the accessibility settings open. */
export function AccessibilityScreen({ navigation }: ScreenProps<'Accessibility'>) {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const isGranted = useAppState((state) => state.permissions.accessibility);
  const [hasAgreed, setHasAgreed] = useState(false);

  useEffect(() => {
    if (hasAgreed && isGranted && navigation.isFocused()) navigation.goBack();
  }, [hasAgreed, isGranted, navigation]);

  function acceptDisclosure() {
    setHasAgreed(true);
    device.requestPermission('accessibility');
  }

  return (
    <Screen title={t('disclosure.title')}>
      <AppText color="secondaryText">{t('disclosure.intro')}</AppText>
      <ListGroup>
        {USES.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`disclosure.${id}Title`)}
            subtitle={t(`disclosure.${id}Body`)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={{ name: 'shield-checkmark', color: 'green' }}
          title={t('disclosure.privacyTitle')}
          subtitle={t('disclosure.privacyBody')}
        />
      </ListGroup>
      {isGranted ? (
        <Banner text={t('disclosure.enabled')} tone="success" icon="checkmark-circle" />
      ) : (
        <>
          <View style={styles.buttons}>
            <Button label={t('disclosure.agree')} onPress={acceptDisclosure} />
            <Button label={t('disclosure.decline')} variant="plain" onPress={navigation.goBack} />
          </View>
          <ListGroup
            footer={`${t('permissions.restrictedHint')} ${t('disclosure.protectionHint')}`}
          >
            <ListRow
              title={t('common.openAppInfo')}
              titleColor="accentText"
              onPress={device.openAppInfo}
            />
          </ListGroup>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.xs },
});
