import {
  getDistanceMeters,
  MAX_DISTANCE_FROM_CITY_METERS,
  type District,
} from '@townlane/contract';

import { findParentCityId } from './boroughs';
import type { Place } from './places';

const MIN_CITY_POPULATION = 5_000;
const MIN_SEARCHABLE_BOROUGH_POPULATION = 50_000;
const MAX_SECTION_DISTANCE_METERS = 30_000;

export interface CityDistrict extends District {
  cityId: number;
}

function getRegionKey(place: Place): string {
  return `${place.countryCode}.${place.admin1}`;
}

/** Chooses among the cities of the section's region by the smallest distance / √population. */
function findSectionCity(section: Place, regionCities: Place[]): Place | undefined {
  const getScore = (city: Place): number =>
    getDistanceMeters(city, section) / Math.sqrt(city.population);
  return regionCities
    .filter((city) => !city.admin2 || !section.admin2 || city.admin2 === section.admin2)
    .filter((city) => getDistanceMeters(city, section) <= MAX_SECTION_DISTANCE_METERS)
    .sort((first, second) => getScore(first) - getScore(second))[0];
}

/** Splits `places` into cities and their districts, and drops the other small places. */
export function classifyPlaces(places: Place[]): { cities: Place[]; districts: CityDistrict[] } {
  const placesById = new Map(places.map((place) => [place.id, place]));
  const citiesByRegion = new Map<string, Place[]>();
  const districts: CityDistrict[] = [];
  const sections: Place[] = [];

  for (const place of places) {
    const parentCityId = findParentCityId(place);
    const parentCity = parentCityId === undefined ? undefined : placesById.get(parentCityId);
    // Tokyo's administrative area includes islands that are hundreds of kilometers away.
    if (parentCity && getDistanceMeters(parentCity, place) <= MAX_DISTANCE_FROM_CITY_METERS) {
      districts.push({ ...place, cityId: parentCity.id });
      // A search for "Brooklyn" then finds New York City.
      if (place.population >= MIN_SEARCHABLE_BOROUGH_POPULATION) {
        parentCity.alternateNames.push(place.name);
      }
    } else if (place.isSection) {
      sections.push(place);
    } else if (place.population >= MIN_CITY_POPULATION) {
      const regionKey = getRegionKey(place);
      citiesByRegion.set(regionKey, [...(citiesByRegion.get(regionKey) ?? []), place]);
    }
  }

  for (const section of sections) {
    const city = findSectionCity(section, citiesByRegion.get(getRegionKey(section)) ?? []);
    if (city) districts.push({ ...section, cityId: city.id });
  }
  return { cities: [...citiesByRegion.values()].flat(), districts };
}
