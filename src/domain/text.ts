const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
/** Latin combining accents, Arabic vowel marks and hamza marks, tatweel, and direction marks. */
const IGNORED_MARKS = /[\u0300-\u036F]|[\u064B-\u065F]|\u0670|\u0640|[\u200E\u200F]/g;
const ARABIC_LETTER_VARIANTS: Record<string, string> = { ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك' };

/** Both digit blocks start at a multiple of 16, so the low four bits are the digit's value. */
export function normalizeDigits(text: string): string {
  return text.replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** NFKD separates accents and hamza from their base letters, so that `IGNORED_MARKS` drops them. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(/[ٱىیةک]/g, (letter) => ARABIC_LETTER_VARIANTS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}
