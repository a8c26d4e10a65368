import { getCurrencyExponent } from './currencies';
import { MAX_PRICE, PRICE_MESSAGES } from './schemas';

/** `amount` is null for blank text. `message` is shown to the user. */
export type ParsedAmount =
  { isValid: true; amount: number | null } | { isValid: false; message: string };

const CURRENCY_SYMBOL_PATTERN = /^[A-Z]{0,2}[$£-¥֏؋৳฿៛₠-⃀]|[$£-¥֏؋৳฿៛₠-⃀]$/;
// "100,-" is a whole amount in much of Europe.
const DASH_FRACTION_PATTERN = /[.,][-–—]$/;
const ARABIC_DIGIT_PATTERN = /[٠-٩۰-۹]/g;
// Groups of three, or India's groups of two before the last three, with one kind of separator.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,\s'’])((\d{3}\1)*|(\d{2}\1)*)\d{3}$/;

function normalizeDigits(text: string): string {
  return (
    text
      .normalize('NFKC')
      // Both Arabic digit ranges start at a multiple of 16.
      .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/٫/g, '.')
      .replace(/٬/g, ' ')
      .trim()
  );
}

/** Returns the index of the decimal separator in `text`, or -1 if every separator groups digits. */
function findDecimalIndex(text: string, exponent: number, decimalSeparator: string): number {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (index < 0 || !GROUPED_INTEGER_PATTERN.test(text)) return index;

  // "150.000" has two readings only where three decimal places exist.
  const isOnlySeparator = text.indexOf(decimalSeparator) === index;
  return exponent >= 3 && isOnlySeparator ? index : -1;
}

/** Parses a typed number into an integer of `exponent` decimal places, without a float. */
export function parseAmount(
  typedText: string,
  exponent: number,
  decimalSeparator: string,
): ParsedAmount {
  const text = normalizeDigits(typedText);
  if (text === '') return { isValid: true, amount: null };
  if (/^[-−]/.test(text)) return { isValid: false, message: PRICE_MESSAGES.negative };

  const decimalIndex = findDecimalIndex(text, exponent, decimalSeparator);
  const integerText = decimalIndex < 0 ? text : text.slice(0, decimalIndex);
  const fractionText = decimalIndex < 0 ? '' : text.slice(decimalIndex + 1);
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  const repeatsDecimalSeparator =
    decimalIndex >= 0 && integerText.includes(text.charAt(decimalIndex));
  if (!isIntegerValid || repeatsDecimalSeparator || /\D/.test(fractionText) || !/\d/.test(text))
    return { isValid: false, message: 'Enter a number, such as 1500.' };

  if (fractionText.replace(/0+$/, '').length > exponent) {
    const message =
      exponent === 0 ? 'Enter a whole number.' : `Use at most ${exponent} decimal places.`;
    return { isValid: false, message };
  }

  const fractionDigits = fractionText.padEnd(exponent, '0').slice(0, exponent);
  const amount = Number(integerText.replace(/\D/g, '') + fractionDigits);
  if (amount > MAX_PRICE) return { isValid: false, message: PRICE_MESSAGES.tooLarge };
  return { isValid: true, amount };
}

/** Parses a price typed in major units into minor units. `decimalSeparator` is the locale's. */
export function parsePrice(text: string, currency: string, decimalSeparator: string): ParsedAmount {
  const exponent = getCurrencyExponent(currency);
  const numberText = text
    .normalize('NFKC')
    .trim()
    .replace(new RegExp(`^${currency}|${currency}$`, 'i'), '')
    .trim()
    .replace(CURRENCY_SYMBOL_PATTERN, '')
    .trim()
    .replace(DASH_FRACTION_PATTERN, '');
  return parseAmount(numberText, exponent, decimalSeparator);
}

/** The shortest text that `parseAmount` reads back as `amount`. */
export function formatAmountInput(
  amount: number,
  exponent: number,
  decimalSeparator: string,
): string {
  const digits = String(amount).padStart(exponent + 1, '0');
  const integerText = digits.slice(0, digits.length - exponent);
  const fractionText = digits.slice(digits.length - exponent);
  return Number(fractionText) === 0 ? integerText : integerText + decimalSeparator + fractionText;
}
