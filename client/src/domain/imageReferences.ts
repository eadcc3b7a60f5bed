import type { OwnerData } from './schemas';

/** The distinct names of the image files that cats and foods reference. */
export function listImageFileNames({ cats, foods }: OwnerData): string[] {
  const references = [...cats.map((cat) => cat.photoUri), ...foods.map((food) => food.imageUri)];
  return [...new Set(references.filter((fileName) => fileName !== null))];
}

/** A reference that has no entry in `newNameByOldName` is cleared. */
export function renameImageReferences(data: OwnerData, newNameByOldName: Map<string, string>): OwnerData {
  function getNewName(oldName: string | null): string | null {
    return oldName === null ? null : (newNameByOldName.get(oldName) ?? null);
  }

  return {
    ...data,
    cats: data.cats.map((cat) => ({ ...cat, photoUri: getNewName(cat.photoUri) })),
    foods: data.foods.map((food) => ({ ...food, imageUri: getNewName(food.imageUri) })),
  };
}
