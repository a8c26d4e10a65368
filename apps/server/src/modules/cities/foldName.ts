import { foldText } from '@townlane/contract';

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

export function splitFoldedWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

/** The comparison key of a place name: "Saint-Étienne" becomes "saint etienne". */
export function foldName(name: string): string {
  return splitFoldedWords(name).join(' ');
}
