import { isStreetType, STANDARD_FORMS } from './streetVocabulary';
import { isOneEditApart, isTypoOf } from './typos';

const SPELLINGS = [...STANDARD_FORMS.keys()];
const TYPE_SPELLINGS = SPELLINGS.filter(isStreetType);
const COMPOUND_TYPE = 'strasse';

/** "nrth" becomes "north", "kantstrase" becomes "kantstrasse", and a final "aev" becomes "ave". */
function listWordCorrections(token: string, isLastToken: boolean): string[] {
  if (STANDARD_FORMS.has(token) || token.endsWith(COMPOUND_TYPE)) return [];
  const compounds = [-1, 0, 1]
    .map((lengthDifference) => COMPOUND_TYPE.length + lengthDifference)
    .filter((length) => token.length > length && isTypoOf(token.slice(-length), COMPOUND_TYPE))
    .map((length) => token.slice(0, -length) + COMPOUND_TYPE);
  const spellings = SPELLINGS.filter((spelling) =>
    isLastToken && isStreetType(spelling)
      ? isOneEditApart(token, spelling)
      : isTypoOf(token, spelling),
  );
  return [...spellings, ...compounds];
}

/** "hopest" and "hop est" become "hope st". */
function listSpacingCorrections(tokens: string[]): string[][] {
  if (isStreetType(tokens.at(-1) ?? '')) return [];
  const ending = tokens.slice(-2).join(' ');
  const joinedEnding = ending.replace(' ', '');
  return [...new Set([ending, joinedEnding])].flatMap((text) =>
    TYPE_SPELLINGS.filter((type) => text.endsWith(type)).map((type) => {
      const nameTokens = text.slice(0, -type.length).split(' ').filter(Boolean);
      return [...tokens.slice(0, -2), ...nameTokens, type];
    }),
  );
}

/** Lists the street names that `tokens` could be if its typo is in a generic word. */
export function listCorrections(tokens: string[]): string[][] {
  const wordCorrections = tokens.flatMap((token, index) =>
    listWordCorrections(token, index > 0 && index === tokens.length - 1).map((correction) =>
      tokens.with(index, correction),
    ),
  );
  return [...wordCorrections, ...listSpacingCorrections(tokens)];
}
