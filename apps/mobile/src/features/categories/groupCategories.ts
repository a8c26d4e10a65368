import { foldText, type Category } from '@townlane/contract';

interface CategoryGroup {
  parent: Category;
  leaves: Category[];
}

/** Groups the leaves whose name, synonym or parent contains `searchText`. */
export function groupCategories(categories: Category[], searchText = ''): CategoryGroup[] {
  const foldedText = foldText(searchText.trim());
  const matchesText = (category: Category): boolean =>
    [category.name, ...category.synonyms].some((term) => foldText(term).includes(foldedText));

  return categories
    .filter((category) => category.parentId === null)
    .map((parent) => ({
      parent,
      leaves: categories.filter(
        (leaf) => leaf.parentId === parent.id && (matchesText(leaf) || matchesText(parent)),
      ),
    }))
    .filter((group) => group.leaves.length > 0);
}
