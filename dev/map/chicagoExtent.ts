const TILE_COUNT = 2 ** 13;

/** The 5 × 6 tiles of zoom 13 that have map data, in projected units. */
export const CHICAGO_DETAIL_EXTENT = {
  x: 2098 / TILE_COUNT,
  y: 3042 / TILE_COUNT,
  width: 5 / TILE_COUNT,
  height: 6 / TILE_COUNT,
};

const MARGIN = 5 / TILE_COUNT;

/** The whole Chicago image: the detail, with schematic surroundings on each side. */
export const CHICAGO_EXTENT = {
  x: CHICAGO_DETAIL_EXTENT.x - MARGIN,
  y: CHICAGO_DETAIL_EXTENT.y - MARGIN,
  width: CHICAGO_DETAIL_EXTENT.width + 2 * MARGIN,
  height: CHICAGO_DETAIL_EXTENT.height + 2 * MARGIN,
};
