import { useTranslation } from 'react-i18next';

import type { Tone } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import type { PermissionName } from '../../domain/deviceState';
import { useAppState } from '../../hooks/useRuntime';
import { usePermissionRequest } from '../../navigation/usePermissionRequest';

interface PermissionBannerProps {
  name: PermissionName;
  /** Replaces the general text. */
  text?: string;
  tone?: Tone;
}

/** Draws nothing while the permission is granted. */
export function PermissionBanner({ name, text, tone }: PermissionBannerProps) {
  const { t } = useTranslation();
  const requestPermission = usePermissionRequest();
  if (useAppState((state) => state.permissions[name])) return null;
  return (
    <Banner
      text={text ?? t(`permissions.${name}.missing`)}
      tone={tone}
      action={{ label: t('permissions.grant'), onPress: () => requestPermission(name) }}
    />
  );
}
