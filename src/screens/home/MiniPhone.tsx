import { StyleSheet, View } from 'react-native';

import { PhoneFrame } from '../../components/PhoneFrame';
import {
  getGroupLayout,
  getRestPosition,
  getTuckedPosition,
  WINDOW_PADDING,
} from '../../domain/geometry';
import { useAppState } from '../../hooks/useRuntime';
import { KeysPreview } from '../../overlay/OverlayPreview';
import { useAppearance } from '../../overlay/useAppearance';
import { selectPlacement } from '../../store/selectors';

const DISPLAY = {
  width: 76,
  height: 144,
  insetTop: 8,
  insetRight: 0,
  insetBottom: 4,
  insetLeft: 0,
};
/** Larger than true scale, so that the style can be recognized. */
const KEY_SCALE = 0.44;
const SWITCHED_OFF_OPACITY = 0.45;

/** The user's keys, in their style and position. */
export function MiniPhone() {
  const config = useAppState((state) => state.records.overlayConfig);
  const placement = useAppState(selectPlacement);
  const appearance = useAppearance();
  const layout = getGroupLayout(
    { mode: config.mode, size: config.size * KEY_SCALE, spacing: config.spacing * KEY_SCALE },
    DISPLAY,
  );
  const getPosition = config.tucked ? getTuckedPosition : getRestPosition;
  const { x, y } = getPosition(placement, layout, { display: DISPLAY, keyboardHeight: 0 });
  const position = {
    opacity: config.enabled ? 1 : SWITCHED_OFF_OPACITY,
    transform: [{ translateX: x - WINDOW_PADDING }, { translateY: y - WINDOW_PADDING }],
  };
  return (
    <PhoneFrame width={DISPLAY.width} height={DISPLAY.height}>
      <View style={[styles.keys, position]}>
        <KeysPreview
          appearance={appearance}
          config={{ ...config, size: layout.width, spacing: layout.spacing }}
        />
      </View>
    </PhoneFrame>
  );
}

const styles = StyleSheet.create({
  keys: { position: 'absolute', top: 0 },
});
