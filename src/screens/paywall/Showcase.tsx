import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { type IconSpec, IconSquare } from '../../components/IconSquare';
import type { StyleId } from '../../domain/styles';
import type { en } from '../../i18n/en';
import { StyleThumbnail } from '../../overlay/StyleThumbnail';
import { RADII, SPACING } from '../../theme/metrics';

const SHOWN_STYLES: StyleId[] = ['sunset', 'neon', 'gold'];

const BENEFITS: { id: keyof typeof en.paywall.benefits; icon: IconSpec }[] = [
  { id: 'styles', icon: { name: 'color-palette', color: 'purple' } },
  { id: 'gestures', icon: { name: 'hand-left', color: 'orange' } },
  { id: 'sound', icon: { name: 'pulse', color: 'red' } },
  { id: 'rules', icon: { name: 'time', color: 'indigo' } },
  { id: 'hearing', icon: { name: 'ear', color: 'pink' } },
];

export function StyleShowcase() {
  return (
    <View style={styles.thumbnails}>
      {SHOWN_STYLES.map((styleId, index) => (
        <View key={styleId} style={styles.thumbnail}>
          <StyleThumbnail styleId={styleId} height={index === 1 ? 132 : 112} />
        </View>
      ))}
    </View>
  );
}

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <View style={styles.benefits}>
      {BENEFITS.map(({ id, icon }) => (
        <View key={id} style={styles.benefit}>
          <IconSquare {...icon} size={24} />
          <AppText variant="subhead" style={styles.text}>
            {t(`paywall.benefits.${id}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  thumbnail: { flex: 1, borderRadius: RADII.sheet, overflow: 'hidden' },
  benefits: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
