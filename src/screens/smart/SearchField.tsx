import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { TextField } from '../../components/TextField';
import { useColors } from '../../hooks/useColors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.group }]}>
      <Icon name="search" size={18} color={colors.secondaryText} />
      <TextField
        label={t('smart.search')}
        placeholder={t('smart.search')}
        value={query}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
        onChangeText={onChange}
      />
      {query !== '' && (
        <Pressable
          role="button"
          aria-label={t('smart.clearSearch')}
          style={styles.clear}
          onPress={() => onChange('')}
        >
          <Icon name="close-circle" size={18} color={colors.secondaryText} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    marginBottom: 10,
    borderRadius: RADII.group,
  },
  input: { flex: 1 },
  clear: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
