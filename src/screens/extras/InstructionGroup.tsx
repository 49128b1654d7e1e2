import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { useColors } from '../../hooks/useColors';
import { RADII, SPACING } from '../../theme/metrics';

interface InstructionGroupProps {
  header: string;
  illustration: ReactNode;
  steps: string[];
  /** Absent where Android offers no way to ask. */
  action?: { label: string; onPress(): void };
}

export function InstructionGroup({ header, illustration, steps, action }: InstructionGroupProps) {
  const { accentTint } = useColors();
  return (
    <ListGroup header={header}>
      <View>
        {illustration}
        <View style={styles.steps}>
          {steps.map((step, index) => (
            <View key={step} style={styles.step}>
              <View style={[styles.number, { backgroundColor: accentTint }]}>
                <AppText variant="footnote" color="accentText" isStrong maxFontSizeMultiplier={1.2}>
                  {index + 1}
                </AppText>
              </View>
              <AppText variant="subhead" style={styles.text}>
                {step}
              </AppText>
            </View>
          ))}
          {action && <Button {...action} variant="tinted" icon="add-circle" />}
        </View>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  steps: { padding: SPACING.md, gap: 12 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  text: { flex: 1 },
});
