import type { YearMonth } from '../../domain/dates';
import { FORMAT_VERSION, type OwnerData } from '../../domain/schemas';

export class NewerFormatError extends Error {
  constructor(version: number) {
    super(`Stored format version=${version} is newer than the supported version=${FORMAT_VERSION}`);
  }
}

/** A stored value that the app can open without. */
export type UnreadablePart = { storageKey: string } & (
  { kind: 'month'; catId: string; month: YearMonth } | { kind: 'settings' | 'sharing' }
);

export class UnreadablePartsError extends Error {
  readonly parts: UnreadablePart[];
  /** The stored data without `parts`. Unreadable settings are replaced by the defaults. */
  readonly readableData: OwnerData;

  constructor(parts: UnreadablePart[], readableData: OwnerData) {
    super(`Stored values failed validation: keys=${parts.map((part) => part.storageKey).join(',')}`);
    this.parts = parts;
    this.readableData = readableData;
  }

  hasPart(kind: UnreadablePart['kind']): boolean {
    return this.parts.some((part) => part.kind === kind);
  }

  /** Returns the cat's unreadable months in chronological order. */
  listMonths(catId: string): YearMonth[] {
    return this.parts.flatMap((part) => (part.kind === 'month' && part.catId === catId ? [part.month] : [])).sort();
  }
}
