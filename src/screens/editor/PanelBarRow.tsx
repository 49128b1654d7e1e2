import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '../../components/Icon';
import { SwitchRow } from '../../components/ListRow';
import type { PanelBar, PanelBarId } from '../../domain/records';
import { useColors } from '../../hooks/useColors';
import { useLayoutDirection } from '../../hooks/useRuntime';
import { BAR_ICONS } from '../../overlay/icons';
import { useIsBarLocked } from '../../overlay/PanelBarFace';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

const BAR_COLORS: Record<PanelBarId, ColorName> = {
  media: 'blue',
  boost: 'pink',
  calls: 'green',
  notifications: 'red',
  brightness: 'orange',
  dimming: 'indigo',
};

interface PanelBarRowProps {
  bar: PanelBar;
  onVisibleChange(isVisible: boolean): void;
  onMove(distance: 1 | -1): void;
}

export function PanelBarRow({ bar, onVisibleChange, onMove }: PanelBarRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const name = t(`bars.${bar.id}`);
  const direction = useLayoutDirection();
  return (
    <View
      style={[
        styles.row,
        { direction, backgroundColor: colors.group, borderColor: colors.separator },
      ]}
    >
      <View style={styles.toggle}>
        <SwitchRow
          icon={{ name: BAR_ICONS[bar.id], color: BAR_COLORS[bar.id] }}
          title={name}
          isLocked={useIsBarLocked(bar.id)}
          isOn={bar.visible}
          onChange={onVisibleChange}
        />
      </View>
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={t('panelEditor.reorder', { name })}
          accessibilityActions={[
            { name: 'moveUp', label: t('overlay.moveUp') },
            { name: 'moveDown', label: t('overlay.moveDown') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          style={styles.handle}
        >
          <Icon name="reorder-three" size={26} color={colors.chevron} />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
  toggle: { flex: 1 },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    alignItems: 'center',
  },
});
