const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['’‘ʼ`´]/g;

// Letters that Unicode normalization does not decompose.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes case, accents and apostrophes, so that "Ben’s Café" compares equal to "bens cafe". */
export function foldText(text: string): string {
  return text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}
