import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../components/HeaderButton';
import { ListGroup } from '../../components/ListGroup';
import { LinkRow, ListRow } from '../../components/ListRow';
import { PreviewStage } from '../../components/PreviewStage';
import { Screen } from '../../components/Screen';
import { useAppState } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { useFormExit } from '../../navigation/useFormExit';
import { OverlayPreview } from '../../overlay/OverlayPreview';
import { useStyleAppearance } from '../../overlay/useAppearance';
import {
  ColorField,
  FieldSlider,
  FieldSwitch,
  type SliderField,
  type SwitchField,
  TimeoutSlider,
} from './EditorFields';
import { useOverlayDraft } from './useOverlayDraft';

export function EdgeEditorScreen({ navigation }: ScreenProps<'EdgeEditor'>) {
  const { t } = useTranslation();
  const { config, hasChanges, editConfig, resetConfig, saveConfig } = useOverlayDraft();
  const closeSavedForm = useFormExit(hasChanges);
  const styleId = useAppState((state) => state.settings.styleId);
  const appearance = useStyleAppearance(styleId, config.color);

  const renderSlider = (field: SliderField) => (
    <FieldSlider field={field} value={config[field]} onEdit={editConfig} />
  );
  const renderSwitch = (field: SwitchField) => (
    <FieldSwitch field={field} value={config[field]} onEdit={editConfig} />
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
        <ColorField value={config.color} onEdit={editConfig} />
      </ListGroup>
      <ListGroup header={t('editor.levelBar')}>
        {renderSlider('barHeight')}
        {renderSlider('thickness')}
        {renderSwitch('showNumbers')}
      </ListGroup>
      <ListGroup header={t('editor.behavior')} footer={t('editor.behaviorFooter')}>
        <TimeoutSlider value={config.hideAfterSec} onEdit={editConfig} />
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
