import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorPickerRow } from './ColorPickerRow';
import { useOverlayDraft } from './useOverlayDraft';
import { HeaderButton } from '../../components/HeaderButton';
import { ListGroup } from '../../components/ListGroup';
import { LinkRow, ListRow, SwitchRow } from '../../components/ListRow';
import { PreviewStage } from '../../components/PreviewStage';
import { Screen } from '../../components/Screen';
import { SliderRow } from '../../components/SliderRow';
import { OVERLAY_RANGES, type OverlayConfig } from '../../domain/records';
import { useAppState } from '../../hooks/useRuntime';
import { formatPercent } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { useFormExit } from '../../navigation/useFormExit';
import { OverlayPreview } from '../../overlay/OverlayPreview';
import { useStyleAppearance } from '../../overlay/useAppearance';

type SliderField = Exclude<keyof typeof OVERLAY_RANGES, 'hideAfterSec'>;
type SwitchField = 'showNumbers' | 'tucked' | 'avoidKeyboard';

/** The slider position after the last number stands for "never". */
const NEVER_POSITION = OVERLAY_RANGES.hideAfterSec.max + 1;
const TIMEOUT_RANGE = { min: OVERLAY_RANGES.hideAfterSec.min, max: NEVER_POSITION };

interface FieldSliderProps {
  field: SliderField;
  value: number;
  onEdit(change: Partial<OverlayConfig>): void;
}

const FieldSlider = memo(function FieldSlider({ field, value, onEdit }: FieldSliderProps) {
  const { t } = useTranslation();
  const isPercent = field === 'alpha' || field === 'roundness';
  return (
    <SliderRow
      label={t(`editor.${field}`)}
      value={value}
      valueText={isPercent ? formatPercent(value) : t('units.dp', { value })}
      range={OVERLAY_RANGES[field]}
      onChange={(nextValue) => onEdit({ [field]: nextValue })}
    />
  );
});

export function EdgeEditorScreen({ navigation }: ScreenProps<'EdgeEditor'>) {
  const { t } = useTranslation();
  const { config, hasChanges, editConfig, resetConfig, saveConfig } = useOverlayDraft();
  const closeSavedForm = useFormExit(hasChanges);
  const styleId = useAppState((state) => state.settings.styleId);
  const appearance = useStyleAppearance(styleId, config.color);
  const { hideAfterSec } = config;

  const renderSlider = (field: SliderField) => (
    <FieldSlider field={field} value={config[field]} onEdit={editConfig} />
  );
  const renderSwitch = (field: SwitchField) => (
    <SwitchRow
      title={t(`editor.${field}`)}
      isOn={config[field]}
      onChange={(isOn) => editConfig({ [field]: isOn })}
    />
  );

  function saveDraft() {
    saveConfig();
    closeSavedForm();
  }

  return (
    <Screen
      title={t('editor.title')}
      hasLargeTitle={false}
      action={
        <HeaderButton label={t('common.save')} isDisabled={!hasChanges} onPress={saveDraft} />
      }
      pinned={
        <PreviewStage>
          <OverlayPreview appearance={appearance} config={config} />
        </PreviewStage>
      }
    >
      <ListGroup header={t('editor.buttons')}>
        {renderSlider('size')}
        {renderSlider('alpha')}
        {renderSlider('spacing')}
        {renderSlider('roundness')}
        <ColorPickerRow color={config.color} onChange={(color) => editConfig({ color })} />
      </ListGroup>
      <ListGroup header={t('editor.levelBar')}>
        {renderSlider('barHeight')}
        {renderSlider('thickness')}
        {renderSwitch('showNumbers')}
      </ListGroup>
      <ListGroup header={t('editor.behavior')} footer={t('editor.behaviorFooter')}>
        <SliderRow
          label={t('editor.hideAfterSec')}
          value={hideAfterSec ?? NEVER_POSITION}
          valueText={
            hideAfterSec === null ? t('editor.never') : t('units.seconds', { count: hideAfterSec })
          }
          range={TIMEOUT_RANGE}
          onChange={(value) =>
            editConfig({ hideAfterSec: value === NEVER_POSITION ? null : value })
          }
        />
        {renderSwitch('tucked')}
        {renderSwitch('avoidKeyboard')}
      </ListGroup>
      <ListGroup>
        <LinkRow
          icon={{ name: 'radio-button-on', color: 'indigo' }}
          title={t('panelEditor.title')}
          onPress={() => navigation.navigate('PanelEditor', undefined, { pop: true })}
        />
      </ListGroup>
      <ListGroup footer={t('editor.resetFooter')}>
        <ListRow title={t('common.reset')} titleColor="destructiveText" onPress={resetConfig} />
      </ListGroup>
    </Screen>
  );
}
