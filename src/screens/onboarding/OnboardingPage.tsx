import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { ColorsProvider } from '../../hooks/useColors';
import { GRADIENTS, PALETTES } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';

const STEPS = [1, 2, 3] as const;

interface OnboardingPageProps {
  step: (typeof STEPS)[number];
  illustration?: ReactNode;
  title: string;
  body: string;
  button: ReactNode;
  children: ReactNode;
}

export function OnboardingPage({
  step,
  illustration,
  title,
  body,
  button,
  children,
}: OnboardingPageProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ColorsProvider value={PALETTES.navy}>
      {useIsFocused() && <StatusBar style="light" />}
      <LinearGradient
        colors={GRADIENTS.navy}
        style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.content]}>
          {illustration}
          <View style={styles.texts}>
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
            <AppText variant="subhead" color="secondaryText" isCentered>
              {body}
            </AppText>
          </View>
          {children}
        </ScrollView>
        <View style={[styles.column, styles.footer]}>
          <View
            accessible
            role="img"
            aria-label={t('onboarding.step', { step, total: STEPS.length })}
            style={styles.dots}
          >
            {STEPS.map((dot) => (
              <View key={dot} style={[styles.dot, dot === step && styles.currentDot]} />
            ))}
          </View>
          {button}
        </View>
      </LinearGradient>
    </ColorsProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: 20 },
  content: { flexGrow: 1, justifyContent: 'center', gap: 20, paddingVertical: SPACING.md },
  texts: { gap: SPACING.sm },
  footer: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: PALETTES.navy.text,
    opacity: 0.35,
  },
  currentDot: { width: 22, opacity: 1 },
});
