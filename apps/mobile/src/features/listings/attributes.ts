import {
  CONDITION_LABELS,
  FUEL_LABELS,
  JOB_TYPE_LABELS,
  PRODUCT_TYPE_LABELS,
  PROPERTY_TYPE_LABELS,
  TRANSMISSION_LABELS,
  WORKPLACE_LABELS,
  type ListingAttrs,
} from '@townlane/contract';

import { formatCount } from '@/lib';
import type { IconName, Option } from '@/ui';

import { AREA_UNIT, formatMeasure, MILEAGE_UNIT } from './units';

export type AttributeName = keyof ListingAttrs;
type AttributeValues = { [Name in AttributeName]-?: NonNullable<ListingAttrs[Name]> };

interface AttributePresentation<Value> {
  label: string;
  icon: IconName;
  formatValue: (value: Value) => string;
  /** Shown on cards as well as on the detail screen. */
  isKeyFact?: true;
}

/** In display order. The form, the filters, the cards and the detail screen all read it. */
export const ATTRIBUTES: { [Name in AttributeName]: AttributePresentation<AttributeValues[Name]> } =
  {
    rooms: {
      label: 'Rooms',
      icon: 'bed-outline',
      formatValue: (rooms) => (rooms === 0 ? 'Studio' : formatCount(rooms, 'room')),
      isKeyFact: true,
    },
    areaSqm: {
      label: 'Area',
      icon: 'expand-outline',
      formatValue: (area) => formatMeasure(area, AREA_UNIT),
      isKeyFact: true,
    },
    propertyType: {
      label: 'Property type',
      icon: 'home-outline',
      formatValue: (type) => PROPERTY_TYPE_LABELS[type],
      isKeyFact: true,
    },
    make: { label: 'Make', icon: 'car-outline', formatValue: String },
    model: { label: 'Model', icon: 'car-sport-outline', formatValue: String },
    year: { label: 'Year', icon: 'calendar-clear-outline', formatValue: String, isKeyFact: true },
    mileageKm: {
      label: 'Mileage',
      icon: 'speedometer-outline',
      formatValue: (mileage) => formatMeasure(mileage, MILEAGE_UNIT),
      isKeyFact: true,
    },
    fuel: {
      label: 'Fuel',
      icon: 'flash-outline',
      formatValue: (fuel) => FUEL_LABELS[fuel],
      isKeyFact: true,
    },
    transmission: {
      label: 'Transmission',
      icon: 'cog-outline',
      formatValue: (transmission) => TRANSMISSION_LABELS[transmission],
    },
    productType: {
      label: 'Category',
      icon: 'pricetag-outline',
      formatValue: (type) => PRODUCT_TYPE_LABELS[type],
    },
    condition: {
      label: 'Condition',
      icon: 'sparkles-outline',
      formatValue: (condition) => CONDITION_LABELS[condition],
    },
    jobType: {
      label: 'Job type',
      icon: 'time-outline',
      formatValue: (type) => JOB_TYPE_LABELS[type],
      isKeyFact: true,
    },
    workplace: {
      label: 'Workplace',
      icon: 'business-outline',
      formatValue: (workplace) => WORKPLACE_LABELS[workplace],
      isKeyFact: true,
    },
  };

export const ATTRIBUTE_NAMES = Object.keys(ATTRIBUTES) as AttributeName[];

export interface Fact {
  label: string;
  icon: IconName;
  text: string;
  isKeyFact?: true;
}

function createFact<Name extends AttributeName>(name: Name, value: AttributeValues[Name]): Fact {
  const { label, icon, isKeyFact, formatValue } = ATTRIBUTES[name];
  return { label, icon, isKeyFact, text: formatValue(value) };
}

export function listFacts(attrs: ListingAttrs): Fact[] {
  return ATTRIBUTE_NAMES.flatMap((name) => {
    const value = attrs[name] ?? null;
    return value === null ? [] : createFact(name, value);
  });
}

export function listKeyFacts(attrs: ListingAttrs): Fact[] {
  return listFacts(attrs).filter((fact) => fact.isKeyFact);
}

export function listOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
