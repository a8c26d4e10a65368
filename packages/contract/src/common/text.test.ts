import { describe, expect, it } from 'vitest';

import { foldText } from './foldText';
import { titleSchema } from './text';

describe('titleSchema', () => {
  it('counts code points, not UTF-16 units', () => {
    expect(titleSchema.safeParse('𠮷'.repeat(100)).success).toBe(true);
  });

  it.each([
    ['4 characters after trimming', '  abcd  '],
    ['101 characters', 'a'.repeat(101)],
    ['a NUL byte', 'hello\u0000'],
    ['a lone surrogate', 'hello\ud800'],
  ])('rejects %s', (_description, text) => {
    expect(titleSchema.safeParse(text).success).toBe(false);
  });
});

describe('foldText', () => {
  it.each([
    ["Ben's", 'bens'],
    ['ben’s', 'bens'],
    ['Café', 'cafe'],
    ['Straße', 'strasse'],
    ['İnşaat', 'insaat'],
    ['Kırtasiye', 'kirtasiye'],
    ['上海', '上海'],
  ])('folds %s to %s', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });
});
