import type { Category } from '@townlane/contract';

import { foldName } from '../cities';

/** Common OSM values that are not search synonyms, each with the synonym that it stands for. */
const OSM_ALIASES = {
  alternative: 'doctor',
  appliance: 'electronics',
  art: 'gallery',
  baby_goods: 'toys',
  bag: 'fashion',
  bed: 'furniture',
  bicycle_rental: 'bicycle',
  bureau_de_change: 'bank',
  car_parts: 'car repair',
  cheese: 'grocery',
  dancing_school: 'dance',
  farm: 'grocery',
  fashion_accessories: 'fashion',
  financial: 'bank',
  frozen_food: 'grocery',
  health_food: 'grocery',
  kitchen: 'furniture',
  medical_supply: 'pharmacy',
  photo: 'photographer',
  printer: 'print shop',
  seafood: 'grocery',
  second_hand: 'vintage',
  signmaker: 'signs',
  souvenir: 'gift',
  stonemason: 'masonry',
  travel_agent: 'travel agency',
  window_construction: 'window',
};

/** Maps the category text of a source file to a leaf category. */
export class CategoryIndex {
  private readonly categoriesByTerm = new Map<string, Category>();

  constructor(categories: Category[]) {
    const leaves = categories.filter((category) => category.parentId !== null);
    for (const leaf of leaves) this.addTerm(leaf.name, leaf);
    for (const leaf of leaves) {
      for (const synonym of leaf.synonyms) this.addTerm(synonym, leaf);
    }
    for (const [osmValue, synonym] of Object.entries(OSM_ALIASES)) {
      const category = this.findCategory(synonym);
      if (category) this.addTerm(osmValue, category);
    }
  }

  /** Reads "Cafés", "plumbers", "amenity=fast_food", and the first known value of "pub;cafe". */
  findCategory(text: string): Category | undefined {
    return [text, ...text.split(/[;,|/]/)]
      .map((value) => foldName(value.replace(/^\s*\w+[=:]/, '').replaceAll('&', ' and ')))
      .flatMap((term) => [term, term.replace(/s$/, ''), `${term}s`])
      .map((term) => this.categoriesByTerm.get(term))
      .find((category) => category !== undefined);
  }

  /** The first category to use a term keeps it. */
  private addTerm(text: string, category: Category): void {
    const term = foldName(text);
    if (!this.categoriesByTerm.has(term)) this.categoriesByTerm.set(term, category);
  }
}
