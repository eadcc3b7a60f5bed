export const common = {
  appName: 'Mewtrition',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
  ok: 'OK',
  save: 'Speichern',
  undo: 'Rückgängig',
  tryAgain: 'Erneut versuchen',
  optional: '(optional)',
  settings: 'Einstellungen',
  addCat: 'Katze hinzufügen',
  firstCatTitle: 'Deine erste Katze',
  chooseDate: 'Datum wählen',
  firstDay: 'Erster Tag',
  lastDay: 'Letzter Tag',
  clearField: '{{field}} entfernen',
  labeledValue: '{{label}}: {{value}}',
  editNamed: '{{name}} bearbeiten',
  notSaved: 'Nicht gespeichert. {{reason}}',
};

export const tabs = {
  Home: 'Start',
  Calendar: 'Kalender',
  Graphs: 'Verlauf',
  Community: 'Community',
  scan: 'Einen Barcode scannen',
};

export const units = {
  value: '{{value}} {{unit}}',
  g: 'g',
  oz: 'oz',
  kg: 'kg',
  lb: 'lb',
  kcal: 'kcal',
  kJ: 'kJ',
  percent: '%',
  kcalOfTarget: '{{kcal}} von {{target}}',
  per100g: '{{kcal}} pro 100 g',
  estimatedPer100g: '{{kcal}} pro 100 g (geschätzt)',
};

export const datePatterns = {
  weekdayLong: 'EEEE, d. MMMM',
  weekdayShort: 'EEE, d. MMM',
  monthDay: 'd. MMM',
  medium: 'd. MMM yyyy',
  long: 'd. MMMM yyyy',
  weekday: 'EEEE',
  weekdayAbbreviated: 'EEEEEE',
  weekdayInitial: 'EEEEE',
  month: 'LLL',
  monthYear: 'LLLL yyyy',
  time: 'p',
  dateTime: 'd. MMM, p',
};

export const seededLabels = {
  completeFood: 'Alleinfutter',
  treat: 'Leckerli',
  prescription: 'Diätfutter',
  other: 'Sonstiges',
  breakfast: 'Frühstück',
  dinner: 'Abendessen',
};

export const validation = {
  name: 'Gib einen Namen mit 1 bis {{max}} Zeichen ein.',
  integerRange: 'Gib eine ganze Zahl von {{min}} bis {{max}} ein.',
  decimalRange: 'Gib eine Zahl von {{min}} bis {{max}} ein.',
  weightRange: 'Gib ein Gewicht von {{min}} bis {{max}} ein.',
};

export const photo = {
  choose: 'Foto wählen',
  change: 'Foto ändern',
  remove: 'Foto entfernen',
  pickFailed: 'Dieses Foto ließ sich nicht öffnen. Wähle ein anderes.',
  saveFailed: 'Das Foto konnte nicht gespeichert werden. Versuche es erneut oder entferne es.',
  downloadFailed: 'Ohne Bild gespeichert, weil es nicht geladen werden konnte.',
};

export const prompts = {
  discardTitle: 'Änderungen verwerfen?',
  discardMessage: 'Deine Änderungen sind noch nicht gespeichert.',
  discard: 'Verwerfen',
  keepEditing: 'Weiter bearbeiten',
  distantTitle: 'Stimmt das heutige Datum?',
  distantMessage:
    'Laut diesem Gerät ist heute der {{today}}, aber es gibt schon Einträge bis zum {{lastDate}}. Wenn das Datum falsch ist, lass diese Tage unverändert.',
  distantKeep: 'Unverändert lassen',
  distantUpdate: 'Auch diese ändern',
};

export const appErrors = {
  crashTitle: 'Etwas ist schiefgelaufen',
  crashMessage: 'Deine gespeicherten Einträge sind weiter auf diesem Gerät.',
  writeFailed: 'Deine letzten Änderungen sind noch nicht gespeichert. Prüfe den freien Speicherplatz.',
  writeStillFailing: 'Speichern klappt noch nicht. Lass die App geöffnet und gib Speicherplatz frei.',
};
