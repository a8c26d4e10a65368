export type Scheme = 'light' | 'dark';

export interface MapLayer {
  id: string;
  sourceLayer: string;
  /** The values of a feature's `class` property to draw; all by default. */
  classes?: string[];
  /** A layer without it is filled. */
  strokeWidth?: number;
  colors: Record<Scheme, string>;
}

export const LAND_COLORS = { light: '#EAECE7', dark: '#161D20' };

/** In drawing order. */
export const MAP_LAYERS: MapLayer[] = [
  {
    id: 'parks',
    sourceLayer: 'landuse',
    classes: ['park', 'cemetery', 'wood'],
    colors: { light: '#CFE7C6', dark: '#17302A' },
  },
  {
    id: 'beaches',
    sourceLayer: 'landuse',
    classes: ['sand'],
    colors: { light: '#F3EBCF', dark: '#2A2B23' },
  },
  { id: 'water', sourceLayer: 'water', colors: { light: '#B5DAEA', dark: '#0F2C3B' } },
  {
    id: 'streets',
    sourceLayer: 'road',
    classes: ['street', 'street_limited', 'link'],
    strokeWidth: 6,
    colors: { light: '#FFFFFF', dark: '#273136' },
  },
  {
    id: 'avenues',
    sourceLayer: 'road',
    classes: ['primary', 'secondary', 'tertiary'],
    strokeWidth: 14,
    colors: { light: '#FFFFFF', dark: '#344147' },
  },
  {
    id: 'highways',
    sourceLayer: 'road',
    classes: ['motorway', 'trunk'],
    strokeWidth: 18,
    colors: { light: '#F8DB9F', dark: '#5A4E34' },
  },
];
