export { FactRow } from './components/FactRow';
export { OwnedBusinessGate } from './components/OwnedBusinessGate';
export { PeriodFields } from './components/PeriodFields';
export { PublisherRow } from './components/PublisherRow';
export { dropEndedItems, dropEndedPageItems } from './dropEnded';
export { formatDayAndTime, formatRelativeDay, formatTimeZoneNote } from './formatPeriod';
export { addPeriodRules } from './periodRules';
