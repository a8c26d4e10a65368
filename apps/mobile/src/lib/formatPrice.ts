import { formatLocalizedPrice } from '@townlane/contract';

import { LOCALE } from './locale';

/** Formats `price` minor units in the device's locale. */
export function formatPrice(price: number, currency: string): string {
  return formatLocalizedPrice(price, currency, LOCALE);
}
