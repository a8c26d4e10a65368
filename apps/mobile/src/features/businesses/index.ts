export { BusinessCard } from './components/BusinessCard';
export { BusinessImage } from './components/BusinessImage';
export { BusinessRow, BusinessRowsSkeleton } from './components/BusinessRow';
export { OpenStatusLine } from './components/OpenStatusLine';
export { formatBusinessDistance, formatHireCount, hasExactLocation } from './formatBusiness';
export { formatDayHours, formatWeekday, isAllDay } from './formatHours';
export { getBusinessQueryKey, useBusiness, useIsBusinessOwner, useMyBusinesses } from './hooks';
