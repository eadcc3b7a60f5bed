import type { YearMonth } from '../../domain/dates';
import { FORMAT_VERSION } from '../../domain/schemas';

export class NewerFormatError extends Error {
  constructor(version: number) {
    super(`Stored format version=${version} is newer than the supported version=${FORMAT_VERSION}`);
  }
}

/** A stored value that the app can open without. */
export type UnreadablePart = { storageKey: string } & (
  { kind: 'month'; catName: string; month: YearMonth } | { kind: 'settings' | 'sharing' }
);

export class UnreadablePartsError extends Error {
  readonly parts: UnreadablePart[];

  constructor(parts: UnreadablePart[]) {
    super(`Stored values failed validation: keys=${parts.map((part) => part.storageKey).join(',')}`);
    this.parts = parts;
  }
}
