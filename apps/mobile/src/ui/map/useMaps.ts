import { useIsOnline } from '@/api';
import { useDeviceServices, type MapComponents } from '@/device';

/** The map components, or null when a placeholder must stand in: offline, or without a token. */
export function useMaps(): MapComponents | null {
  const { maps } = useDeviceServices();
  return useIsOnline() ? maps : null;
}
