import { tokenizeAddress } from './tokenize';

const BLOCK_SIZE = 100;
const MAX_LABEL_LENGTH = 20;
// A wider "range" is a unit and a number ("2-150") or a block and a lot ("37-95").
const MAX_RANGE_WIDTH = 40;

export interface HouseNumber {
  /** The folded form, such as "108r", "457-471" or "118 1/2". */
  label: string;
  value: number;
  /** The last number of a range such as "457-471". */
  rangeEnd: number | null;
}

/** Returns null unless `text` starts with a number of at most six digits. */
export function parseHouseNumber(text: string): HouseNumber | null {
  const label = tokenizeAddress(text)
    .flat()
    .join(' ')
    .replace(/[ -](?=\p{L})/gu, '')
    .replace(/^0+(?=\d)/, '');
  return /^\d{1,6}(?!\d)/.test(label) && label.length <= MAX_LABEL_LENGTH
    ? parseHouseLabel(label)
    : null;
}

export function parseHouseLabel(label: string): HouseNumber {
  const value = Number.parseInt(label, 10);
  const width = Number(/^\d+-(\d+)$/.exec(label)?.[1]) - value;
  const isRange = width > 0 && width <= MAX_RANGE_WIDTH;
  return { label, value, rangeEnd: isRange ? value + width : null };
}

export function getBlockIndex(houseNumber: HouseNumber): number {
  return Math.floor(houseNumber.value / BLOCK_SIZE);
}

/** True when `range` is a range and `single` a plain number on its side of the street. */
export function isInRange(single: HouseNumber, range: HouseNumber): boolean {
  if (range.rangeEnd === null || single.label !== String(single.value)) return false;
  const hasSameParity = [range.value, range.rangeEnd].some((end) => (end - single.value) % 2 === 0);
  return hasSameParity && single.value >= range.value && single.value <= range.rangeEnd;
}
