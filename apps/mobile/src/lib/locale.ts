import { getLocales } from 'expo-localization';

const MILE_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

const [deviceLocale] = getLocales();

export const LOCALE = deviceLocale.languageTag;
// A region can also be a numeric area code, such as 419 for Latin America.
export const COUNTRY_CODE = deviceLocale.regionCode?.match(/^[A-Z]{2}$/)?.[0];
export const DECIMAL_SEPARATOR = deviceLocale.decimalSeparator ?? '.';
export const USES_MILES = deviceLocale.measurementSystem
  ? deviceLocale.measurementSystem !== 'metric'
  : MILE_REGION_CODES.includes(COUNTRY_CODE ?? '');
