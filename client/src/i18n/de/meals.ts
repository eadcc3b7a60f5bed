export const firstRun = {
  message: 'Lege die üblichen Mahlzeiten einmal fest. Jeder Tag wird dann für dich eingetragen.',
  restore: 'Backup wiederherstellen',
  privacy: 'Kein Konto. Deine Einträge bleiben auf diesem Gerät.',
};

export const home = {
  today: 'Heute',
  openDay: '{{date}} öffnen',
  totalFood: 'Futter gesamt',
  totalCalories: 'Kalorien gesamt',
  ofTarget: 'von {{target}}',
  leftForToday: 'Heute noch übrig',
  overTarget: '{{kcal}} kcal über dem Tagesziel',
  setTarget: 'Kalorienziel festlegen',
  editPlan: 'Plan ändern',
  noPlanTitle: 'Tagesplan für {{name}}',
  noPlanMessage: 'Trage das übliche Futter einmal ein, dann gilt es jeden Tag.',
  setPlan: 'Plan festlegen',
  paused: 'Die Aufzeichnung pausiert. Für {{name}} wird nichts eingetragen.',
  resume: 'Fortsetzen',
  resetToPlan: 'Heute auf den Plan zurücksetzen',
  resetTitle: 'Heute auf den Plan zurücksetzen?',
  resetMessage: 'Geänderte Mengen und zusätzliches Futter von heute werden ersetzt. Gewicht und Notiz bleiben.',
  reset: 'Zurücksetzen',
};

export const weight = {
  title: 'Gewicht',
  previous: '{{weight}} am {{date}}',
  noPrevious: '—',
  noPreviousLabel: 'Kein früheres Gewicht',
};

export const meals = {
  title: 'Mahlzeiten',
  addFood: 'Futter',
  untagged: 'Jederzeit',
  planned: 'Plan {{grams}}',
  empty: 'Für diesen Tag sind keine Mahlzeiten eingetragen.',
  removed: '{{name}} entfernt',
  untracked: 'Nicht erfasst. Dieser Tag zählt nicht in Diagrammen und Mittelwerten.',
  trackAgain: 'Tag erfassen',
};

export const amount = {
  grams: 'Menge in Gramm',
  decrease: '1 g weniger',
  increase: '1 g mehr',
  ateNone: 'Nichts gefressen',
  ateHalf: 'Die Hälfte',
  ateAll: 'Alles',
  leftSome: 'Rest…',
  halfPack: '½ Packung',
  wholePack: '1 Packung',
  served: 'Serviert',
  left: 'Übrig',
  leftTooHigh: 'Es kann nicht mehr übrig sein, als serviert wurde.',
  meal: 'Mahlzeit',
  todayOnly: 'Gilt nur für heute. Tagessumme: {{total}}',
  dayOnly: 'Gilt nur am {{date}} – Tagessumme: {{total}}',
  removeFromDay: 'Von diesem Tag entfernen',
};

export const plan = {
  title: 'Tagesplan für {{name}}',
  subtitle: 'Wird täglich eingetragen',
  underTarget: '{{kcal}} unter dem Ziel',
  overTarget: '{{kcal}} über dem Ziel',
  onTarget: 'Genau im Ziel',
  noTarget: 'Kein Kalorienziel festgelegt',
  treatShare: 'Leckerli {{percent}} %',
  treatNote: 'Leckerli liefern mehr als {{percent}} % dieser Kalorien. Tierärzte raten, höchstens so viel zu geben.',
  addFood: 'Futter hinzufügen',
  emptyTitle: 'Was frisst {{name}} normalerweise?',
  emptyMessage: 'Füge jedes Futter mit seinen Gramm pro Tag hinzu.',
  copyFrom: 'Plan von {{name}} kopieren',
  duplicate: 'Dieses Futter steht für diese Mahlzeit schon im Plan.',
  remove: 'Aus dem Plan entfernen',
  save: 'Plan speichern',
  saved: 'Plan gespeichert',
  todayKeptMessage:
    'Du hast den heutigen Tag selbst geändert, daher bleibt er so. Wendest du den Plan an, ersetzt er geänderte Mengen und zusätzliches Futter.',
  keepToday: 'Heute so lassen',
  applyToToday: 'Auch heute anwenden',
};

export const dayDetail = {
  previousDay: 'Vorheriger Tag',
  nextDay: 'Nächster Tag',
  preview: 'Dieser Tag kommt erst noch. Er wird nach diesem Plan eingetragen.',
  previewEmpty: 'Dieser Tag kommt erst noch, und es ist nichts für ihn geplant.',
  memo: 'Notiz',
  memoPlaceholder: 'Appetit, Medikamente, Tierarztbesuch…',
  memoTooLong: 'Die Notiz darf höchstens {{max}} Zeichen haben.',
  markUntracked: 'Als nicht erfasst markieren…',
  changeUntracked: 'Mehrere Tage ändern…',
};

export const untrackedRange = {
  title: 'Nicht erfasst',
  explanation:
    'Für Tage, an denen du nicht weißt, was {{name}} gefressen hat, etwa in der Katzenpension. Sie zählen nicht in Diagrammen und Mittelwerten. Gewichte und Notizen bleiben, und du kannst die Tage jederzeit wieder erfassen.',
  noRecords: 'An diesen Tagen ist nichts eingetragen.',
  mark_one: '{{count}} Tag als nicht erfasst markieren',
  mark_other: '{{count}} Tage als nicht erfasst markieren',
  restore_one: '{{count}} Tag wieder erfassen',
  restore_other: '{{count}} Tage wieder erfassen',
};
