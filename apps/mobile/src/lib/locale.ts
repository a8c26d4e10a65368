import { getLocales } from 'expo-localization';

const MILE_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

const [deviceLocale] = getLocales();

export const LOCALE = deviceLocale.languageTag;
export const DECIMAL_SEPARATOR = deviceLocale.decimalSeparator ?? '.';
export const USES_MILES = deviceLocale.measurementSystem
  ? deviceLocale.measurementSystem !== 'metric'
  : MILE_REGION_CODES.includes(deviceLocale.regionCode ?? '');
