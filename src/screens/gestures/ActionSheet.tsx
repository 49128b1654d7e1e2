import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Separator } from '../../components/ListGroup';
import { RadioRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { isAccessibilityAction } from '../../domain/bindings';
import { ACTION_IDS, type ActionId } from '../../domain/records';
import { useAppState } from '../../hooks/useRuntime';
import { ACTION_ICONS } from '../../overlay/icons';
import type { ColorName } from '../../theme/colors';

const ACTION_COLORS: Record<ActionId, ColorName> = {
  volUp: 'blue',
  volDown: 'blue',
  power: 'red',
  lock: 'red',
  powerMenu: 'red',
  screenshot: 'teal',
  flashlight: 'orange',
  back: 'indigo',
  home: 'indigo',
  recents: 'indigo',
  notifications: 'pink',
  vibrate: 'purple',
  openPanel: 'green',
  none: 'gray',
};

interface ActionSheetProps {
  title: string;
  isVisible: boolean;
  value: ActionId;
  onSelect(action: ActionId): void;
  onClose(): void;
}

export function ActionSheet({ value, onSelect, ...sheetProps }: ActionSheetProps) {
  const { t } = useTranslation();
  const hasAccessibility = useAppState((state) => state.permissions.accessibility);

  function getSubtitle(action: ActionId): string | undefined {
    if (isAccessibilityAction(action) && !hasAccessibility) return t('gestures.needsAccessibility');
    return action === 'power' ? t('gestures.powerHint') : undefined;
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {ACTION_IDS.map((action, index) => (
          <Fragment key={action}>
            {index > 0 && <Separator />}
            <RadioRow
              icon={{ name: ACTION_ICONS[action], color: ACTION_COLORS[action] }}
              title={t(`actions.${action}`)}
              subtitle={getSubtitle(action)}
              isSelected={action === value}
              onPress={() => onSelect(action)}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
