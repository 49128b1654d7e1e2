import type { Language } from '../../domain/records';

/** Each language is named in itself, so that its readers can find it from any other. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'ar', label: 'العربية' },
];
