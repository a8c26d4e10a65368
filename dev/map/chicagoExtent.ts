const TILE_COUNT = 2 ** 13;

/** The 5 × 6 tiles of zoom 13 that the Chicago image covers, in projected units. */
export const CHICAGO_EXTENT = {
  x: 2098 / TILE_COUNT,
  y: 3042 / TILE_COUNT,
  width: 5 / TILE_COUNT,
  height: 6 / TILE_COUNT,
};
