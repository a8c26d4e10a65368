import type { LinkService } from '@/device';

import { showToast } from './toast';

/** A tablet has no dialer, so it shows the number instead. */
export function startPhoneCall(links: LinkService, phone: string): void {
  links
    .openUrl(`tel:${phone}`)
    .catch(() => showToast('error', `This device can’t make calls. The number is ${phone}.`));
}
