import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconSquare } from '../../components/IconSquare';
import { useColors } from '../../hooks/useColors';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { usePermissionRequest } from '../../navigation/usePermissionRequest';
import { SPACING } from '../../theme/metrics';
import { type CorePermission, PERMISSION_ICONS } from '../common/permissionIcons';

export function PermissionCard({ name }: { name: CorePermission }) {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const requestPermission = usePermissionRequest();
  const isGranted = useAppState((state) => state.permissions[name]);
  const [wasRequested, setWasRequested] = useState(false);
  const mayBeRestricted = wasRequested && !isGranted && name !== 'notifications';
  const title = t(`permissions.${name}.title`);
  const statusColor = isGranted ? 'successText' : 'secondaryText';

  return (
    <View role="group" aria-label={title} style={[styles.card, { backgroundColor: colors.group }]}>
      <View style={styles.summary}>
        {!isLargeText && <IconSquare {...PERMISSION_ICONS[name]} size={40} />}
        <View style={styles.texts}>
          <AppText variant="headline">{title}</AppText>
          <AppText variant="footnote" color="secondaryText">
            {t(`permissions.${name}.reason`)}
          </AppText>
        </View>
      </View>
      <View style={styles.statusRow}>
        <Icon
          name={isGranted ? 'checkmark-circle' : 'ellipse-outline'}
          size={20}
          color={colors[statusColor]}
        />
        <AppText variant="subhead" color={statusColor} style={styles.status}>
          {t(isGranted ? 'permissions.granted' : 'permissions.notGranted')}
        </AppText>
        {!isGranted && (
          <Button
            label={t('permissions.grant')}
            accessibilityLabel={t('permissions.grantNamed', { name: title })}
            onPress={() => {
              setWasRequested(true);
              requestPermission(name);
            }}
          />
        )}
      </View>
      {mayBeRestricted && (
        <>
          <AppText variant="footnote" color="secondaryText">
            {t('permissions.restrictedHint')}
          </AppText>
          <Button label={t('common.openAppInfo')} variant="tinted" onPress={device.openAppInfo} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 14, padding: 14, gap: SPACING.sm },
  summary: { flexDirection: 'row', gap: 14 },
  texts: { flex: 1, gap: 2 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: 10,
  },
  status: { flexGrow: 1 },
});
