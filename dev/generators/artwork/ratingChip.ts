import type { Colors } from '../../../apps/mobile/src/theme/colors';

/** In points, with room for the shadow. */
export const CHIP_IMAGE_WIDTH = 80;

function drawStar(centerX: number, color: string): string {
  const points = Array.from({ length: 10 }, (_, index) => {
    const radius = index % 2 === 0 ? 6 : 2.7;
    const angle = (index * Math.PI) / 5;
    return `${centerX + radius * Math.sin(angle)},${0.4 - radius * Math.cos(angle)}`;
  });
  return `<polygon points="${points.join(' ')}" fill="${color}" stroke="${color}" stroke-linejoin="round"/>`;
}

/** The background of a rating on the phone's map, which draws the number itself. */
export function createRatingChipSvg(colors: Colors, isSelected: boolean): string {
  const { width, height, fillColor, starColor } = isSelected
    ? { width: 62, height: 36, fillColor: colors.primary, starColor: colors.onPrimary }
    : { width: 54, height: 28, fillColor: colors.thumb, starColor: colors.star };
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-CHIP_IMAGE_WIDTH / 2} -28 ${CHIP_IMAGE_WIDTH} 56">
    <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
      <feDropShadow dx="0" dy="2" stdDeviation="2.5" flood-opacity="0.28"/>
    </filter>
    <rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${height / 2}" fill="${fillColor}" filter="url(#shadow)"/>
    ${drawStar(-12, starColor)}
  </svg>`;
}
