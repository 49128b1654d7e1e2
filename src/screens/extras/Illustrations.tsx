import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Wallpaper } from '../../components/Wallpaper';
import { useColors } from '../../hooks/useColors';
import { PALETTES } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';

const WIDGET_ICONS: IconName[] = ['remove', 'add', 'lock-closed'];
const SYSTEM_TILE_ICONS: IconName[] = ['wifi', 'bluetooth', 'flashlight', 'airplane'];
const SHADE_COLORS = PALETTES.dark;

export function WidgetIllustration() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.stage}>
      <Wallpaper />
      <View style={[styles.widget, { backgroundColor: colors.group }]}>
        {WIDGET_ICONS.map((icon) => {
          const isLock = icon === 'lock-closed';
          return (
            <View
              key={icon}
              style={[
                styles.widgetKey,
                { backgroundColor: isLock ? colors.accentFill : colors.pressed },
              ]}
            >
              <Icon
                name={icon}
                size={isLock ? 20 : 26}
                color={isLock ? colors.onFill : colors.text}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}

export function TileIllustration() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[styles.stage, styles.shade]}>
      <View style={styles.systemTiles}>
        {SYSTEM_TILE_ICONS.map((icon) => (
          <View key={icon} style={styles.systemTile}>
            <Icon name={icon} size={18} color={SHADE_COLORS.secondaryText} />
          </View>
        ))}
      </View>
      <View style={styles.tile}>
        <Icon name="ellipsis-vertical" size={22} color={SHADE_COLORS.onFill} />
        <View>
          <AppText variant="subhead" color="onFill" isStrong allowFontScaling={false}>
            {t('home.masterSwitch')}
          </AppText>
          <AppText variant="caption" color="onFill" allowFontScaling={false}>
            {t('common.on')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { height: 144, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  widget: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: 24,
    boxShadow: '0px 6px 16px rgba(20,20,60,0.25)',
  },
  widgetKey: {
    width: 64,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
  },
  shade: { backgroundColor: '#101218' },
  systemTiles: { flexDirection: 'row', gap: SPACING.sm },
  systemTile: {
    width: 50,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: SHADE_COLORS.raised,
  },
  tile: {
    width: 224,
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: SHADE_COLORS.accentFill,
  },
});
