export const common = {
  appName: 'Mewtrition',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  ok: 'OK',
  save: 'Save',
  undo: 'Undo',
  tryAgain: 'Try again',
  optional: '(optional)',
  settings: 'Settings',
  addCat: 'Add a cat',
  firstCatTitle: 'Add your first cat',
  chooseDate: 'Choose a date',
  firstDay: 'First day',
  lastDay: 'Last day',
  clearField: 'Clear {{field}}',
  labeledValue: '{{label}}: {{value}}',
  editNamed: 'Edit {{name}}',
  notSaved: 'Not saved. {{reason}}',
} as const;

export const tabs = {
  Home: 'Home',
  Calendar: 'Calendar',
  Graphs: 'Graphs',
  Community: 'Community',
  scan: 'Scan a barcode',
} as const;

export const units = {
  value: '{{value}} {{unit}}',
  g: 'g',
  oz: 'oz',
  kg: 'kg',
  lb: 'lb',
  kcal: 'kcal',
  kJ: 'kJ',
  percent: '%',
  kcalOfTarget: '{{kcal}} of {{target}}',
  per100g: '{{kcal}} per 100 g',
  estimatedPer100g: '{{kcal}} per 100 g (estimate)',
} as const;

/** date-fns format patterns. */
export const datePatterns = {
  weekdayLong: 'EEEE, MMMM d',
  weekdayShort: 'EEE, MMM d',
  monthDay: 'MMM d',
  medium: 'MMM d, yyyy',
  long: 'MMMM d, yyyy',
  weekday: 'EEEE',
  weekdayAbbreviated: 'EEE',
  weekdayInitial: 'EEEEE',
  month: 'LLL',
  monthYear: 'LLLL yyyy',
  time: 'p',
  dateTime: 'MMM d, p',
} as const;

export const seededLabels = {
  completeFood: 'Complete food',
  treat: 'Treat',
  prescription: 'Prescription',
  other: 'Other',
  breakfast: 'Breakfast',
  dinner: 'Dinner',
} as const;

export const validation = {
  name: 'Enter a name of 1 to {{max}} characters.',
  integerRange: 'Enter a whole number from {{min}} to {{max}}.',
  decimalRange: 'Enter a number from {{min}} to {{max}}.',
  weightRange: 'Enter a weight from {{min}} to {{max}}.',
} as const;

export const photo = {
  choose: 'Choose photo',
  change: 'Change photo',
  remove: 'Remove photo',
  pickFailed: "That photo couldn't be opened. Try another one.",
  saveFailed: "The photo couldn't be saved. Try again, or remove it.",
  downloadFailed: "Saved without the image, which couldn't be downloaded.",
} as const;

export const prompts = {
  discardTitle: 'Discard changes?',
  discardMessage: "What you changed here hasn't been saved.",
  discard: 'Discard',
  keepEditing: 'Keep editing',
  distantTitle: "Is today's date right?",
  distantMessage:
    'This phone says it is {{today}}, but days are already recorded up to {{lastDate}}. If the date is wrong, keep those days as they are.',
  distantKeep: 'Keep those days',
  distantUpdate: 'Change them too',
} as const;

export const appErrors = {
  crashTitle: 'Something went wrong',
  crashMessage: 'Your saved records are still on this phone.',
  writeFailed: "Your latest changes aren't saved yet. Check this phone's free space.",
  writeStillFailing: "Still couldn't save. Keep the app open and free up some space.",
} as const;
