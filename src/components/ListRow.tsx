import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Chevron } from './Chevron';
import { Icon } from './Icon';
import { type IconSpec, IconSquare } from './IconSquare';
import { SwitchFace } from './Switch';
import { useColors } from '../hooks/useColors';
import { playHaptic } from '../services/haptics';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';

interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconSpec;
  leading?: ReactNode;
  value?: string;
  /** Marks a row that opens the Paywall. */
  isLocked?: boolean;
}

interface ListRowProps extends RowContent, Omit<PressableProps, 'children' | 'style'> {
  titleColor?: ColorName;
  trailing?: ReactNode;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, value, isLocked, titleColor, trailing, ...rest } = props;
  const colors = useColors();
  const content = (
    <>
      {icon ? <IconSquare {...icon} /> : leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText color={titleColor}>{title}</AppText>
          {subtitle && (
            <AppText variant="footnote" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </View>
        {value && (
          <AppText color="secondaryText" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {isLocked && <Icon name="lock-closed" size={15} color={colors.chevron} />}
      {trailing}
    </>
  );
  if (!rest.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.pressed },
        rest.disabled && styles.disabled,
      ]}
    >
      {content}
    </Pressable>
  );
}

export function LinkRow(props: RowContent & { onPress(): void }) {
  return <ListRow {...props} trailing={<Chevron />} />;
}

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, isDisabled, onChange, ...content }: SwitchRowProps) {
  return (
    <ListRow
      {...content}
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      disabled={isDisabled}
      trailing={<SwitchFace isOn={isOn} />}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
    />
  );
}

export function RadioRow({
  isSelected,
  ...rest
}: RowContent & { isSelected: boolean; onPress(): void }) {
  const { accentText } = useColors();
  return (
    <ListRow
      {...rest}
      role="radio"
      aria-label={rest.title}
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="checkmark" size={22} color={accentText} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  titles: { flexShrink: 1, maxWidth: '100%' },
  value: { flexShrink: 1, maxWidth: '100%' },
  disabled: { opacity: 0.5 },
});
