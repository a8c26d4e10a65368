// Hermes accepts only the names that the phone's system lists, which can lack these newer ones.
const EQUIVALENT_TIME_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Europe/Kyiv': 'Europe/Kiev',
};

const supportCache = new Map<string, boolean>();

function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** `timeZone`, or an older name for the same clock where the runtime does not know it. */
export function getSupportedTimeZone(timeZone: string): string {
  const equivalentTimeZone = EQUIVALENT_TIME_ZONES[timeZone];
  if (!equivalentTimeZone) return timeZone;
  if (!supportCache.has(timeZone)) supportCache.set(timeZone, isTimeZoneSupported(timeZone));
  return supportCache.get(timeZone) ? timeZone : equivalentTimeZone;
}
