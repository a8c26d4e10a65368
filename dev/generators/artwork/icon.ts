// Every shape is drawn on a square of 1024 units.
import { LIGHT_COLORS, SKYLINE_COLORS } from '../../../apps/mobile/src/theme/colors';

const SIZE = 1024;

type Building = [left: number, width: number, top: number];

// They continue past the square, into the margin that an adaptive icon reveals when it moves.
// prettier-ignore
const FAR_BUILDINGS: Building[] = [
  [-200, 130, 800], [-20, 110, 730], [130, 100, 790], [330, 110, 830], [560, 100, 820],
  [760, 96, 770], [872, 104, 640], [919, 10, 572], [1010, 130, 720],
];

// prettier-ignore
const NEAR_BUILDINGS: Building[] = [
  [-256, 150, 860], [-96, 140, 880], [54, 140, 812], [204, 140, 872], [354, 140, 904],
  [504, 140, 880], [654, 140, 846], [804, 140, 756], [954, 140, 816], [1104, 176, 860],
];

/** `visibleFraction` is the share of the image's width that the square takes. */
export function createIconSvg(content: string, visibleFraction = 1): string {
  const size = SIZE / visibleFraction;
  const origin = (SIZE - size) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${size} ${size}">${content}</svg>`;
}

/** The wordmark's first letter and its full stop. */
export function drawMonogram(dotColor = LIGHT_COLORS.brand): string {
  return `<g transform="translate(0 -6)">
    <path fill="${LIGHT_COLORS.white}" d="M372 250h102v118h108v98H474v140q0 52 52 52h54v102h-84q-140 0-140-142V466h-70v-98h70z"/>
    <circle cx="692" cy="698" r="66" fill="${dotColor}"/>
  </g>`;
}

function drawBuildings(buildings: Building[], color: string): string {
  const outlines = buildings.map(
    ([left, width, top]) => `M${left} ${top}h${width}V1280h${-width}z`,
  );
  return `<path fill="${color}" d="${outlines.join('')}"/>`;
}

/** Lights about a third of the windows, in a fixed irregular pattern. */
function drawWindows([left, , top]: Building, buildingIndex: number): string {
  const windows: string[] = [];
  for (let row = 0; row < 6; row += 1) {
    for (let column = 0; column < 3; column += 1) {
      if ((buildingIndex * 5 + row * row * 3 + column * 4 + row) % 7 > 1) continue;
      windows.push(
        `<rect x="${left + 24 + column * 37}" y="${top + 28 + row * 48}" width="18" height="26" rx="3"/>`,
      );
    }
  }
  return `<g fill="${SKYLINE_COLORS.litWindow}">${windows.join('')}</g>`;
}

export function drawDuskSkyline(): string {
  const { skyTop, skyBottom, sunset, farBuilding, nearBuilding } = SKYLINE_COLORS;
  return `<linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y1="-160" y2="720">
      <stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/>
    </linearGradient>
    <radialGradient id="sunset" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="1" gradientTransform="translate(600 960) scale(900 330)">
      <stop offset="0.15" stop-color="${sunset}"/><stop offset="1" stop-color="${sunset}" stop-opacity="0"/>
    </radialGradient>
    <rect x="-256" y="-256" width="1536" height="1536" fill="url(#sky)"/>
    <rect x="-256" y="-256" width="1536" height="1536" fill="url(#sunset)"/>
    ${drawBuildings([...FAR_BUILDINGS, [-256, 1536, 900]], farBuilding)}
    ${drawBuildings(NEAR_BUILDINGS, nearBuilding)}
    ${NEAR_BUILDINGS.map(drawWindows).join('')}`;
}
