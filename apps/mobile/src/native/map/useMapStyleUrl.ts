import { useTheme } from '@/theme';

export function useMapStyleUrl(): string {
  return useTheme().isDark
    ? 'mapbox://styles/mapbox/dark-v11'
    : 'mapbox://styles/mapbox/streets-v12';
}
