export { fetchBusiness } from './api';
export { BusinessCard } from './components/BusinessCard';
export { BusinessFact } from './components/BusinessFact';
export { BusinessImage } from './components/BusinessImage';
export { BusinessRow, BusinessRowsSkeleton } from './components/BusinessRow';
export { BusinessSummary } from './components/BusinessSummary';
export { HoursTable } from './components/HoursTable';
export { OpenStatusLine } from './components/OpenStatusLine';
export {
  formatBusinessDistance,
  formatHireCount,
  formatWebsite,
  hasExactLocation,
} from './formatBusiness';
export { formatDayHours, formatWeekday, isAllDay } from './formatHours';
export { getBusinessQueryKey, useBusiness, useIsBusinessOwner, useMyBusinesses } from './hooks';
