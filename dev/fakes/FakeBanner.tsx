import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { useColors } from '../../src/hooks/useColors';
import { useIsRightToLeft } from '../../src/hooks/useRuntime';

export function FakeBanner() {
  return (
    <View testID="ad-banner" style={[styles.banner, { borderColor: useColors().track }]}>
      <AppText variant="footnote" color="secondaryText">
        {useIsRightToLeft() ? 'إعلان تجريبي' : 'Test ad'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 12,
  },
});
