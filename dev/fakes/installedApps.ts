export const AZRAR_PACKAGE = 'app.azrar';
export const LAUNCHER_PACKAGE = 'com.example.launcher';
export const NOTES_PACKAGE = 'com.example.notes';
export const GAME_PACKAGE = 'com.example.game';
export const VIDEO_PACKAGE = 'com.example.video';

export interface FakeApp {
  packageName: string;
  label: string;
  color: string;
}

export const INSTALLED_APPS: FakeApp[] = [
  { packageName: NOTES_PACKAGE, label: 'Notes', color: '#E69500' },
  { packageName: GAME_PACKAGE, label: 'Game', color: '#7B3FE4' },
  { packageName: VIDEO_PACKAGE, label: 'Video', color: '#E5322D' },
  { packageName: 'com.example.browser', label: 'Browser', color: '#1A73E8' },
  { packageName: 'com.example.cafe', label: 'Café Finder', color: '#8D5B3A' },
  { packageName: 'com.example.maps', label: 'Maps', color: '#1E9E55' },
  { packageName: 'com.example.music', label: 'Music', color: '#EC2F7B' },
  { packageName: 'com.example.news', label: 'الأخبار', color: '#0E8A8A' },
];

export function createIconUri({ label, color }: FakeApp): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48"><rect width="48" height="48" rx="12" fill="${color}"/><text x="24" y="33" font-family="sans-serif" font-size="25" font-weight="700" text-anchor="middle" fill="#fff">${label.replace(/^ال/, '').charAt(0)}</text></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
