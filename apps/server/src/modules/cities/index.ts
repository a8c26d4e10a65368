export { assertNearCity, getCity } from './service';
