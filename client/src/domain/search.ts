import type { Food } from './schemas';

const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** Folds case, accents, character width and kana, so that "pate" finds "Pâté" and "ﾏｸﾞﾛ" finds "マグロ". */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET))
    .replace(/ß/g, 'ss')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

export interface SearchableFood {
  food: Food;
  foldedName: string;
}

/** The foods that are not archived, ordered by name. */
export function listSearchableFoods(foods: Food[]): SearchableFood[] {
  return foods
    .filter((food) => !food.archived)
    .map((food) => ({ food, foldedName: foldText(food.name) }))
    .sort((left, right) => (left.foldedName < right.foldedName ? -1 : 1));
}

/** A null `categoryId` matches every category. */
export function searchFoods(searchableFoods: SearchableFood[], query: string, categoryId: string | null): Food[] {
  const foldedQuery = foldText(query);
  return searchableFoods
    .filter(({ foldedName }) => foldedName.includes(foldedQuery))
    .map(({ food }) => food)
    .filter((food) => categoryId === null || food.categoryId === categoryId);
}

export function isSameName(left: string, right: string): boolean {
  return foldText(left) === foldText(right);
}
