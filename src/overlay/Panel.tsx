import { ScrollView, StyleSheet, View } from 'react-native';

import { getUsableArea } from '../domain/geometry';
import type { Message } from '../domain/messages';
import { useAppState, useIsRightToLeft, useRuntime } from '../hooks/useRuntime';
import { RADII, SPACING } from '../theme/metrics';
import { SurfaceFace } from './appearance';
import { MessageCard } from './MessageCard';
import { PanelBar } from './PanelBar';
import { PANEL_BAR_WIDTH } from './PanelBarFace';
import { ShortcutGrid } from './ShortcutGrid';
import { useAppearance } from './useAppearance';

export const PANEL_PADDING = 12;
/** Below this height the shortcuts go beside the bars, if the display is wide enough. */
const MIN_STACKED_HEIGHT = 480;
const WIDE_PANEL_WIDTH = 2 * PANEL_BAR_WIDTH + 3 * PANEL_PADDING;

export function Panel({ message }: { message: Message | null }) {
  const { popover } = useRuntime();
  const isRightToLeft = useIsRightToLeft();
  const area = useAppState((state) => getUsableArea(state.display));
  const barIds = useAppState(({ records }) =>
    records.panelBars.filter((bar) => bar.visible).map((bar) => bar.id),
  );
  const isWide = area.height < MIN_STACKED_HEIGHT && area.width >= WIDE_PANEL_WIDTH;
  const width = isWide ? WIDE_PANEL_WIDTH : PANEL_BAR_WIDTH + 2 * PANEL_PADDING;

  // The message takes the place of the shortcuts, so that no bar moves under the finger.
  return (
    <View testID="overlay-panel" style={{ width }}>
      <SurfaceFace appearance={useAppearance()} radius={RADII.card}>
        <ScrollView
          style={{ maxHeight: area.height }}
          contentContainerStyle={[
            styles.content,
            isWide && {
              flexDirection: isRightToLeft ? 'row-reverse' : 'row',
              alignItems: 'center',
            },
          ]}
          onScrollBeginDrag={popover.beginTouch}
          onScrollEndDrag={popover.endTouch}
        >
          <View>
            {barIds.map((barId) => (
              <PanelBar key={barId} barId={barId} />
            ))}
          </View>
          <View aria-hidden={message !== null} style={message && styles.covered}>
            <ShortcutGrid />
          </View>
        </ScrollView>
      </SurfaceFace>
      {message && (
        <View style={[styles.message, { [isRightToLeft ? 'left' : 'right']: PANEL_PADDING }]}>
          <MessageCard
            message={message}
            width={PANEL_BAR_WIDTH}
            onDismiss={popover.dismissMessage}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: PANEL_PADDING, rowGap: SPACING.xs, columnGap: PANEL_PADDING },
  covered: { opacity: 0, pointerEvents: 'none' },
  message: { position: 'absolute', bottom: PANEL_PADDING },
});
