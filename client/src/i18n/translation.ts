import type { en } from './en';

type Translate<Messages, OmittedKey> = {
  [Key in Exclude<keyof Messages, OmittedKey>]: Messages[Key] extends string
    ? string
    : Translate<Messages[Key], OmittedKey>;
};

/** The keys of the English catalog, so that a missing translation fails the type check. */
export type Translation<OmittedKey = never> = Translate<typeof en, OmittedKey>;
