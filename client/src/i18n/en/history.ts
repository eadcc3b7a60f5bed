export const dayStatuses = {
  fromPlan: 'From plan',
  edited: 'Edited',
  untracked: 'Not tracked',
  empty: 'No meals recorded',
} as const;

export const calendar = {
  noCat: "Each day's meals and weight will appear here.",
  backToToday: 'Back to today',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  chooseMonth: 'Choose a month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  year: '{{year}}',
  overTarget: 'Over target',
} as const;

export const ranges = {
  title: 'Period',
  dates: '{{firstDate}} – {{lastDate}}',
  short: { week: '1W', month: '1M', quarter: '3M', year: '1Y' },
  long: { week: '1 week', month: '1 month', quarter: '3 months', year: '1 year' },
} as const;

export const graphs = {
  noCat: 'Weight and calories over time will appear here.',
  metric: 'What the graph shows',
  metrics: { weight: 'Weight', calories: 'Calories' },
  series: {
    weight: { daily: 'Recorded weight', weekly: 'Weekly average' },
    calories: { daily: 'Daily total', weekly: 'Daily average by week' },
  },
  description: {
    weight: 'Weight graph, {{dates}}. Lowest point {{min}}, highest point {{max}}.',
    calories: 'Calorie graph, {{dates}}. Lowest point {{min}}, highest point {{max}}.',
  },
  target: 'Target {{value}}',
  changedTarget: 'Target, latest {{value}}',
  openDay: 'Open day',
  noWeightTitle: 'No weight yet',
  noWeightMessage: 'Weigh {{name}} about once a week to see the trend here.',
  noWeightInRangeTitle: 'No weights in this period',
  noWeightInRangeMessage: 'The last one was {{weight}} on {{date}}.',
  addWeight: "Add today's weight",
  noMealsTitle: 'No meals in this period',
  noMealsMessage: "Days without meals and days that aren't tracked stay out of the graph.",
  openToday: 'Open today',
} as const;

/** Most of these are captions, shown beneath their figure. */
export const statistics = {
  noValue: '—',
  noValueLabel: 'Not available',
  averageKcal: 'kcal a day on average',
  share: '{{part}} of {{total}}',
  withinTarget_one: 'day within target',
  withinTarget_other: 'days within target',
  mealDays_one: 'day with meals',
  mealDays_other: 'days with meals',
  weights_one: 'weight',
  weights_other: 'weights',
  memos_one: 'memo',
  memos_other: 'memos',
  latest: 'latest, {{date}}',
  change: 'weight change',
  changeSince: 'since {{date}}',
  gain: '+{{weight}}',
  loss: '−{{weight}}',
  aboveTarget: 'above target',
  belowTarget: 'below target',
  atTarget: 'from target',
} as const;

export const trend = {
  losing: 'Losing about {{percent}}% a week',
  gaining: 'Gaining about {{percent}}% a week',
  steady: 'Weight is steady',
  unavailable: 'A trend needs at least {{weightCount}} weights over {{dayCount}} days or more.',
  rapidLoss:
    "Cats on a diet usually lose {{min}}–{{max}}% a week. This is faster, so it's worth checking with the vet.",
} as const;

export const vetReport = {
  title: 'Vet report',
  explanation: "A PDF with {{name}}'s weight, calories, daily plan and memos, to send or print for your vet.",
  noRecords: 'Nothing is recorded in this period. The report will show only the targets and the plan.',
  share: 'Share PDF',
  creating: 'Creating the report…',
  created: 'The report was created.',
  failed: "The report couldn't be created or shared. Check this phone's free space and try again.",
} as const;

export const reportDocument = {
  fileName: '{{name}} vet report {{firstDate}} to {{lastDate}}',
  title: 'Feeding and weight report',
  source: "From the owner's records in Mewtrition, {{date}}",
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  weeks_one: '{{count}} week',
  weeks_other: '{{count}} weeks',
  months_one: '{{count}} month',
  months_other: '{{count}} months',
  years_one: '{{count}} year',
  years_other: '{{count}} years',
  age: 'Age',
  ageWithBirthDate: '{{age}} (born {{date}})',
  notSet: 'not set',
  trendBasis: 'Least-squares fit of {{weightCount}} weights, as a share of their mean',
  rapidLoss: 'This is faster than the {{min}}–{{max}}% a week that is advised for cats on a diet.',
  daysTitle: 'How the days were recorded',
  daysNote:
    'Days from the plan were filled in automatically. On edited days the owner changed the meals or wrote a memo. Days that were not tracked or have no meals are left out of the calorie figures.',
  planTitle: 'Current daily plan',
  noPlan: 'No daily plan is set.',
  meal: 'Meal',
  food: 'Food',
  energy: 'Energy',
  amount: 'Amount',
  total: 'Total per day',
  memosTitle: 'Memos, latest first',
} as const;
