import { Children, Fragment, isValidElement, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import { RADII, SPACING } from '../theme/metrics';
import { AppText } from './AppText';

export function GroupHeader({ text }: { text: string }) {
  return (
    <AppText role="heading" variant="footnote" color="secondaryText" style={styles.header}>
      {text}
    </AppText>
  );
}

export function GroupFooter({ text, isError = false }: { text: string; isError?: boolean }) {
  return (
    <AppText
      role={isError ? 'alert' : undefined}
      accessibilityLiveRegion={isError ? 'polite' : undefined}
      variant="footnote"
      color={isError ? 'destructiveText' : 'secondaryText'}
      style={styles.footer}
    >
      {text}
    </AppText>
  );
}

export const Separator = memo(function Separator() {
  return <View style={[styles.separator, { backgroundColor: useColors().separator }]} />;
});

interface ListGroupProps {
  header?: string;
  footer?: string;
  /** Replaces the footer. */
  error?: string;
  children: ReactNode;
}

/** An inset card with a separator between its children. */
export function ListGroup({ header, footer, error, children }: ListGroupProps) {
  const note = error ?? footer;
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {header && <GroupHeader text={header} />}
      <View style={[styles.card, { backgroundColor: useColors().group }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
      {note && <GroupFooter text={note} isError={error !== undefined} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, marginBottom: 6, textTransform: 'uppercase' },
  footer: { paddingHorizontal: SPACING.md, marginTop: 6 },
  card: { borderRadius: RADII.group, overflow: 'hidden' },
  separator: { height: StyleSheet.hairlineWidth, marginStart: SPACING.md },
});
