import { getPeriodStatus, type Page, type Period } from '@townlane/contract';

/** The offline cache outlives a campaign or an event, so the device's time filters it too. */
export function dropEndedItems<Item extends Period>(items: Item[], now: Date): Item[] {
  return items.filter((item) => getPeriodStatus(item, now) !== 'ended');
}

export function dropEndedPageItems<Item extends Period>(page: Page<Item>, now: Date): Page<Item> {
  return { ...page, items: dropEndedItems(page.items, now) };
}
