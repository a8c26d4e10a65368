import { drawRectangle, formatLine, type Rectangle } from './imageGeometry';

// Chicago has a street every eighth of a mile and an avenue every half mile, in image units.
const STREET_SPACING = 113;
const AVENUE_SPACING = 4 * STREET_SPACING;

/** An approximate shore from north to south, closed beyond the image's north-east corner. */
const LAKE_OUTLINE = [
  { lat: 42.15, lng: -87.76 },
  { lat: 42.105, lng: -87.722 },
  { lat: 42.077, lng: -87.682 },
  { lat: 42.05, lng: -87.67 },
  { lat: 42.02, lng: -87.664 },
  { lat: 42.0, lng: -87.655 },
  { lat: 41.98, lng: -87.648 },
  { lat: 41.9677, lng: -87.639 },
  { lat: 41.8, lng: -87.583 },
  { lat: 41.78, lng: -87.573 },
  { lat: 41.757, lng: -87.543 },
  { lat: 41.735, lng: -87.528 },
  { lat: 41.708, lng: -87.524 },
  { lat: 41.65, lng: -87.43 },
  { lat: 41.625, lng: -87.35 },
  { lat: 42.15, lng: -87.35 },
];

function formatGrid({ x, y, width, height }: Rectangle, spacing: number): string {
  let commands = '';
  for (let offset = 0; offset < width; offset += spacing) {
    commands += `M${x + offset} ${y}v${height}`;
  }
  for (let offset = 0; offset < height; offset += spacing) {
    commands += `M${x} ${y + offset}h${width}`;
  }
  return commands;
}

/** A schematic street grid and Lake Michigan, which continue the map where its data ends. */
export function drawSurroundings(bounds: Rectangle): string {
  return `${drawRectangle(bounds)}
<path class="streets" stroke="currentColor" stroke-width="6" d="${formatGrid(bounds, STREET_SPACING)}"/>
<path class="avenues" stroke="currentColor" stroke-width="12" d="${formatGrid(bounds, AVENUE_SPACING)}"/>
<path class="water" fill="currentColor" d="${formatLine(LAKE_OUTLINE)}"/>`;
}
