export {
  buildNearestDistrictSql,
  findDistrictByName,
  findNearestDistrict,
} from './districtQueries';
export { foldName, splitFoldedWords } from './foldName';
export { findCityById, listCityNames, listNearbyCities } from './queries';
export { cityRoutes } from './routes';
export { assertNearCity, getCity, getCityOrNotFound, searchCities } from './service';
