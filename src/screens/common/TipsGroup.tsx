import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

export function TipsGroup({ header }: { header?: string }) {
  const { t } = useTranslation();
  return (
    <ListGroup header={header}>
      <ListRow
        icon={{ name: 'finger-print', color: 'pink' }}
        title={t('tips.wakeTitle')}
        subtitle={t('tips.wakeBody')}
      />
      <ListRow
        icon={{ name: 'refresh', color: 'orange' }}
        title={t('tips.restartTitle')}
        subtitle={t('tips.restartBody')}
      />
      <ListRow
        icon={{ name: 'battery-charging', color: 'green' }}
        title={t('tips.batteryTitle')}
        subtitle={t('tips.batteryBody')}
      />
    </ListGroup>
  );
}
