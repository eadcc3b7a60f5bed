export const firstRun = {
  message: 'Set the usual meals once. Every day is then recorded for you.',
  restore: 'Restore from a backup',
  privacy: 'No account. Your records stay on this phone.',
} as const;

export const home = {
  today: 'Today',
  openDay: 'Open {{date}}',
  totalFood: 'Total food',
  totalCalories: 'Total calories',
  ofTarget: 'of {{target}}',
  leftForToday: 'Left for today',
  overTarget: "{{kcal}} kcal over today's target",
  setTarget: 'Set a calorie target',
  editPlan: 'Edit plan',
  noPlanTitle: "Set {{name}}'s daily plan",
  noPlanMessage: 'Add the usual foods once, and they are recorded every day.',
  setPlan: 'Set the plan',
  paused: "Recording is paused. {{name}}'s days aren't filled in.",
  resume: 'Resume',
  resetToPlan: 'Reset today to the plan',
  resetTitle: 'Reset today to the plan?',
  resetMessage: "Today's changed amounts and extra foods are replaced. The weight and memo stay.",
  reset: 'Reset',
} as const;

export const weight = {
  title: 'Weight',
  previous: '{{weight}} on {{date}}',
  noPrevious: '—',
  noPreviousLabel: 'No previous weight',
} as const;

export const meals = {
  title: 'Meals',
  addFood: 'Add food',
  untagged: 'Any time',
  planned: 'plan {{grams}}',
  empty: 'No meals are recorded for this day.',
  removed: 'Removed {{name}}',
  untracked: 'Not tracked. This day stays out of graphs and averages.',
  trackAgain: 'Track this day',
} as const;

export const amount = {
  grams: 'Amount in grams',
  decrease: 'Decrease by 1 g',
  increase: 'Increase by 1 g',
  ateNone: 'Ate none',
  ateHalf: 'Ate half',
  ateAll: 'Ate all',
  leftSome: 'Left some…',
  halfPack: '½ pack',
  wholePack: '1 pack',
  served: 'Served',
  left: 'Left',
  leftTooHigh: "Left can't be more than served.",
  meal: 'Meal',
  todayOnly: 'Changes today only. Day total: {{total}}',
  dayOnly: 'Changes {{date}} only. Day total: {{total}}',
  removeFromDay: 'Remove from this day',
} as const;

export const plan = {
  title: "{{name}}'s daily plan",
  subtitle: 'Recorded for you every day',
  underTarget: '{{kcal}} under target',
  overTarget: '{{kcal}} over target',
  onTarget: 'Right on target',
  noTarget: 'No calorie target set',
  treatShare: 'treats {{percent}}%',
  treatNote: 'Treats are more than {{percent}}% of these calories. Vets suggest staying at or below that.',
  addFood: 'Add a food',
  emptyTitle: 'What does {{name}} usually eat?',
  emptyMessage: 'Add each food with its grams per day.',
  copyFrom: "Copy {{name}}'s plan",
  duplicate: 'This food is already in the plan for this meal.',
  remove: 'Remove from the plan',
  save: 'Save plan',
  saved: 'Plan saved',
  todayKeptMessage:
    'You changed today by hand, so today stays as it is. Applying the plan replaces its changed amounts and extra foods.',
  keepToday: 'Keep today',
  applyToToday: 'Apply to today too',
} as const;

export const dayDetail = {
  previousDay: 'Previous day',
  nextDay: 'Next day',
  preview: "This day hasn't come yet. It will be recorded from the plan shown here.",
  previewEmpty: "This day hasn't come yet, and nothing is planned for it.",
  memo: 'Memo',
  memoPlaceholder: 'Appetite, medicine, a vet visit…',
  memoTooLong: 'Keep the memo to {{max}} characters.',
  markUntracked: 'Mark as not tracked…',
  changeUntracked: 'Change several days…',
} as const;

export const untrackedRange = {
  title: 'Not tracked',
  explanation:
    "For days when you don't know what {{name}} ate, such as a stay at a kennel. They stay out of graphs and averages. Weights and memos are kept, and you can track the days again at any time.",
  noRecords: 'Nothing is recorded on these days.',
  mark_one: 'Mark {{count}} day as not tracked',
  mark_other: 'Mark {{count}} days as not tracked',
  restore_one: 'Track {{count}} day again',
  restore_other: 'Track {{count}} days again',
} as const;
