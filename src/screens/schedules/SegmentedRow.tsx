import { StyleSheet, View } from 'react-native';

import { SegmentedControl, type SegmentedControlProps } from '../../components/SegmentedControl';
import { SPACING } from '../../theme/metrics';

/** A segmented control as a row of a list group. */
export function SegmentedRow<Value extends string>(props: SegmentedControlProps<Value>) {
  return (
    <View style={styles.row}>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 10, paddingVertical: SPACING.xs },
});
