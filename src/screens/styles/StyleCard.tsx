import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { Style } from '../../domain/styles';
import { useColors } from '../../hooks/useColors';
import { useAppState } from '../../hooks/useRuntime';
import { StyleThumbnail } from '../../overlay/StyleThumbnail';
import { selectIsPremium } from '../../store/selectors';
import { RADII, SPACING } from '../../theme/metrics';

const THUMBNAIL_HEIGHT = 156;

interface StyleCardProps {
  style: Style;
  onSelect(style: Style): void;
}

export const StyleCard = memo(function StyleCard({ style, onSelect }: StyleCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isSelected = useAppState((state) => state.settings.styleId === style.id);
  const isLocked = useAppState((state) => style.premium && !selectIsPremium(state));
  const name = t(`styles.names.${style.id}`);
  return (
    <Pressable
      role="radio"
      aria-label={isLocked ? t('common.locked', { name }) : name}
      aria-checked={isSelected}
      onPress={() => onSelect(style)}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: colors.group },
        pressed && styles.pressed,
      ]}
    >
      <StyleThumbnail styleId={style.id} height={THUMBNAIL_HEIGHT} />
      <View style={styles.caption}>
        <AppText variant="subhead" isStrong maxFontSizeMultiplier={1.3} style={styles.name}>
          {name}
        </AppText>
        {isSelected && <Icon name="checkmark-circle" size={22} color={colors.accentText} />}
        {isLocked && <Icon name="lock-closed" size={16} color={colors.chevron} />}
      </View>
      {isSelected && <View style={[styles.outline, { borderColor: colors.accentText }]} />}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: RADII.sheet, overflow: 'hidden' },
  caption: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 12,
    paddingVertical: SPACING.xs,
  },
  name: { flex: 1 },
  outline: { position: 'absolute', inset: 0, borderWidth: 2.5, borderRadius: RADII.sheet },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
});
