export { findNearestPoint, getCentroid, interpolatePoint } from './geometry';
export { getBlockIndex, parseHouseNumber, type HouseNumber } from './houseNumber';
export { listStreetCenterlines } from './geometryQueries';
export { geocodingRoutes } from './routes';
export { geocodeAddress } from './service';
export { createStreetRow, type StreetRow } from './streetName';
export { normalizePostcode } from './tokenize';
