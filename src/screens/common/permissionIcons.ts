import type { IconSpec } from '../../components/IconSquare';

/** The permissions that onboarding asks for. The others are requested at first use. */
export const CORE_PERMISSIONS = ['overlay', 'accessibility', 'notifications'] as const;

export type CorePermission = (typeof CORE_PERMISSIONS)[number];

export const PERMISSION_ICONS: Record<CorePermission | 'writeSettings', IconSpec> = {
  overlay: { name: 'layers', color: 'blue' },
  accessibility: { name: 'accessibility', color: 'indigo' },
  notifications: { name: 'notifications', color: 'red' },
  writeSettings: { name: 'sunny', color: 'orange' },
};
