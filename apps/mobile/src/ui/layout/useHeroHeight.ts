import { useWindowDimensions } from 'react-native';

const HERO_ASPECT_RATIO = 4 / 3;
const MAX_HERO_HEIGHT = 380;

export function useHeroHeight(): number {
  const { width } = useWindowDimensions();
  return Math.min(width / HERO_ASPECT_RATIO, MAX_HERO_HEIGHT);
}
