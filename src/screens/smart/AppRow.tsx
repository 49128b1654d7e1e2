import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Separator } from '../../components/ListGroup';
import { LinkRow } from '../../components/ListRow';
import type { AppEntry } from '../../domain/appSearch';
import { useColors } from '../../hooks/useColors';
import { RADII } from '../../theme/metrics';
import { AppIcon } from './AppIcon';

function describeEntry({ rule, isInstalled }: AppEntry, t: TFunction): string | undefined {
  if (!rule) return undefined;
  return [
    !isInstalled && t('smart.notInstalled'),
    rule.hide && t('smart.summaryHide'),
    rule.volumePct !== null && t('smart.summaryVolume', { pct: rule.volumePct }),
    rule.brightnessPct !== null && t('smart.summaryBrightness', { pct: rule.brightnessPct }),
  ]
    .filter(Boolean)
    .join(t('common.separator'));
}

interface AppRowProps {
  entry: AppEntry;
  isPaused: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPress(entry: AppEntry): void;
}

export const AppRow = memo(function AppRow({
  entry,
  isPaused,
  isFirst,
  isLast,
  onPress,
}: AppRowProps) {
  const { t } = useTranslation();
  const { group } = useColors();
  return (
    <View style={[{ backgroundColor: group }, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Separator />}
      <LinkRow
        leading={<AppIcon packageName={entry.packageName} size={36} />}
        title={entry.label}
        subtitle={describeEntry(entry, t)}
        value={isPaused ? t('common.paused') : undefined}
        onPress={() => onPress(entry)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  first: {
    borderTopLeftRadius: RADII.group,
    borderTopRightRadius: RADII.group,
    overflow: 'hidden',
  },
  last: {
    borderBottomLeftRadius: RADII.group,
    borderBottomRightRadius: RADII.group,
    overflow: 'hidden',
  },
});
