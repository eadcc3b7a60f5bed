export const settings = {
  cats: 'Katzen',
  kcalPerDay: '{{kcal}} pro Tag',
  noTarget: 'Kein Ziel',
  paused: 'Pausiert',
  reorder: 'Sortieren',
  moveUp: '{{name}} nach oben',
  moveDown: '{{name}} nach unten',
  feeding: 'Fütterung',
  foodCount_one: '{{count}} Sorte',
  foodCount_other: '{{count}} Sorten',
  preferences: 'Anzeige',
  weightUnit: 'Gewichtseinheit',
  weightUnits: { kg: 'Kilogramm (kg)', lb: 'Englische Pfund (lb)' },
  appearance: 'Erscheinungsbild',
  appearances: { system: 'System', light: 'Hell', dark: 'Dunkel' },
  language: 'Sprache',
  languages: { system: 'System', en: 'English', ja: '日本語', de: 'Deutsch' },
};

export const labels = {
  name: 'Name',
  duplicate: 'Diesen Namen gibt es schon.',
  deleteTitle: '„{{name}}“ löschen?',
  mergeBlockedTitle: 'Diese Mahlzeit lässt sich noch nicht löschen',
  mergeBlockedMessage:
    '{{food}} käme im Plan von {{cat}} auf {{grams}}, erlaubt sind höchstens {{max}}. Ändere zuerst diesen Plan.',
  categories: {
    title: 'Kategorien',
    description: 'Zum Filtern deines Futters',
    add: 'Kategorie hinzufügen',
    rename: 'Kategorie umbenennen',
    emptyTitle: 'Keine Kategorien',
    emptyMessage: 'Lege eine an, um dein Futter danach zu filtern.',
    deleteMessage: 'Das Futter darin bleibt, ohne Kategorie.',
  },
  tags: {
    title: 'Mahlzeiten',
    description: 'Zum Gliedern des Tages',
    add: 'Mahlzeit hinzufügen',
    rename: 'Mahlzeit umbenennen',
    emptyTitle: 'Keine Mahlzeiten',
    emptyMessage: 'Lege eine an, etwa Frühstück, um den Tag zu gliedern.',
    deleteMessage:
      'Ihr Futter steht dann unter „Jederzeit“. Hat ein Plan dort schon dasselbe Futter, werden die Gramm addiert. Frühere Summen bleiben gleich.',
  },
};
