import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { playHaptic } from '../services/haptics';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Chevron } from './Chevron';
import { Icon } from './Icon';
import { type IconSpec, IconSquare } from './IconSquare';
import { SwitchFace } from './Switch';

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
  // Large text needs the icon's width, and can push the trailing control to a second line.
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.wrappingRow];
  const content = (
    <>
      {!isLargeText && (icon ? <IconSquare {...icon} /> : leading)}
      <View style={[styles.texts, isLargeText && styles.wrappingTexts]}>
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
  if (!rest.onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [
        rowStyle,
        pressed && { backgroundColor: colors.pressed },
        rest.disabled && styles.disabled,
      ]}
    >
      {content}
    </Pressable>
  );
}

export function LinkRow(props: RowContent & { onPress(): void }) {
  const isLargeText = useIsLargeText();
  return <ListRow {...props} trailing={!isLargeText && <Chevron />} />;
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
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  wrappingRow: { flexWrap: 'wrap' },
  wrappingTexts: { flexBasis: 'auto', maxWidth: '100%' },
  titles: { flexShrink: 1, maxWidth: '100%' },
  value: { flexShrink: 1, maxWidth: '100%' },
  disabled: { opacity: 0.5 },
});
