export const dayStatuses = {
  fromPlan: 'Nach Plan',
  edited: 'Geändert',
  untracked: 'Nicht erfasst',
  empty: 'Keine Mahlzeiten',
};

export const calendar = {
  noCat: 'Hier erscheinen die Mahlzeiten und das Gewicht jedes Tages.',
  backToToday: 'Zu heute',
  previousMonth: 'Vorheriger Monat',
  nextMonth: 'Nächster Monat',
  chooseMonth: 'Monat wählen',
  previousYear: 'Vorheriges Jahr',
  nextYear: 'Nächstes Jahr',
  year: '{{year}}',
  overTarget: 'Über dem Ziel',
};

export const ranges = {
  title: 'Zeitraum',
  dates: '{{firstDate}} – {{lastDate}}',
  short: { week: '1W', month: '1M', quarter: '3M', year: '1J' },
  long: { week: '1 Woche', month: '1 Monat', quarter: '3 Monate', year: '1 Jahr' },
};

export const graphs = {
  noCat: 'Hier erscheint der Verlauf von Gewicht und Kalorien.',
  metric: 'Was das Diagramm zeigt',
  metrics: { weight: 'Gewicht', calories: 'Kalorien' },
  series: {
    weight: { daily: 'Gewogen', weekly: 'Wochenmittel' },
    calories: { daily: 'Tagessumme', weekly: 'Tagesmittel je Woche' },
  },
  description: {
    weight: 'Gewichtsdiagramm, {{dates}}. Tiefster Wert {{min}}, höchster Wert {{max}}.',
    calories: 'Kaloriendiagramm, {{dates}}. Tiefster Wert {{min}}, höchster Wert {{max}}.',
  },
  target: 'Ziel {{value}}',
  changedTarget: 'Ziel, zuletzt {{value}}',
  openDay: 'Tag öffnen',
  noWeightTitle: 'Noch kein Gewicht',
  noWeightMessage: 'Wiege {{name}} etwa einmal pro Woche, um hier den Trend zu sehen.',
  noWeightInRangeTitle: 'Kein Gewicht in diesem Zeitraum',
  noWeightInRangeMessage: 'Zuletzt waren es am {{date}} {{weight}}.',
  addWeight: 'Heutiges Gewicht eintragen',
  noMealsTitle: 'Keine Mahlzeiten in diesem Zeitraum',
  noMealsMessage: 'Tage ohne Mahlzeiten und nicht erfasste Tage erscheinen nicht im Diagramm.',
  openToday: 'Heute öffnen',
};

export const statistics = {
  noValue: '—',
  noValueLabel: 'Nicht verfügbar',
  averageKcal: 'kcal pro Tag im Schnitt',
  share: '{{part}} von {{total}}',
  withinTarget_one: 'Tag im Ziel',
  withinTarget_other: 'Tagen im Ziel',
  mealDays_one: 'Tag mit Mahlzeiten',
  mealDays_other: 'Tage mit Mahlzeiten',
  weights_one: 'Wiegung',
  weights_other: 'Wiegungen',
  memos_one: 'Notiz',
  memos_other: 'Notizen',
  latest: 'zuletzt, {{date}}',
  change: 'Änderung des Gewichts',
  changeSince: 'seit {{date}}',
  gain: '+{{weight}}',
  loss: '−{{weight}}',
  aboveTarget: 'über dem Ziel',
  belowTarget: 'unter dem Ziel',
  atTarget: 'bis zum Ziel',
};

export const trend = {
  losing: 'Nimmt etwa {{percent}} % pro Woche ab',
  gaining: 'Nimmt etwa {{percent}} % pro Woche zu',
  steady: 'Das Gewicht ist stabil',
  unavailable: 'Ein Trend braucht mindestens {{weightCount}} Wiegungen über {{dayCount}} Tage oder mehr.',
  rapidLoss:
    'Katzen auf Diät nehmen meist {{min}}–{{max}} % pro Woche ab. Das hier ist schneller, frag also am besten in der Tierarztpraxis nach.',
};

export const vetReport = {
  title: 'Tierarztbericht',
  explanation:
    'Ein PDF mit Gewicht, Kalorien, Tagesplan und Notizen von {{name}}, zum Senden oder Drucken für die Praxis.',
  noRecords: 'In diesem Zeitraum ist nichts eingetragen. Der Bericht zeigt nur die Ziele und den Plan.',
  share: 'PDF teilen',
  creating: 'Bericht wird erstellt…',
  created: 'Der Bericht wurde erstellt.',
  failed:
    'Der Bericht konnte nicht erstellt oder geteilt werden. Prüfe den freien Speicherplatz und versuche es erneut.',
};

export const reportDocument = {
  fileName: '{{name}} Tierarztbericht {{firstDate}} bis {{lastDate}}',
  title: 'Bericht zu Fütterung und Gewicht',
  source: 'Nach Angaben aus dem Haushalt in Mewtrition, {{date}}',
  days_one: '{{count}} Tag',
  days_other: '{{count}} Tage',
  weeks_one: '{{count}} Woche',
  weeks_other: '{{count}} Wochen',
  months_one: '{{count}} Monat',
  months_other: '{{count}} Monate',
  years_one: '{{count}} Jahr',
  years_other: '{{count}} Jahre',
  age: 'Alter',
  ageWithBirthDate: '{{age}} (geboren am {{date}})',
  notSet: 'keine Angabe',
  trendBasis: 'Ausgleichsgerade aus {{weightCount}} Wiegungen, bezogen auf ihr Mittel',
  rapidLoss: 'Das ist schneller als die {{min}}–{{max}} % pro Woche, die für Katzen auf Diät empfohlen werden.',
  daysTitle: 'Wie die Tage eingetragen wurden',
  daysNote:
    'Tage nach Plan wurden automatisch eingetragen. An geänderten Tagen wurden Mahlzeiten angepasst oder eine Notiz geschrieben. Nicht erfasste Tage und Tage ohne Mahlzeiten zählen nicht zu den Kalorienwerten.',
  planTitle: 'Aktueller Tagesplan',
  noPlan: 'Es ist kein Tagesplan festgelegt.',
  meal: 'Mahlzeit',
  food: 'Futter',
  energy: 'Energie',
  amount: 'Menge',
  total: 'Summe pro Tag',
  memosTitle: 'Notizen, neueste zuerst',
};
