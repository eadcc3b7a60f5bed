export const backup = {
  section: 'Your data',
  create: 'Back up now',
  creating: 'Creating the backup…',
  never: 'No backup yet',
  lastCreated: 'Last created {{date}}',
  created: 'Backup created. Check that the file is where you saved or sent it.',
  failed: "The backup couldn't be created. Check this phone's free space and try again.",
  tooLarge: 'No backup was created, because it would be over {{megabytes}} MB. You can still export CSV files.',
  invalid: 'No backup was created, because some records are damaged. You can still export CSV files.',
} as const;

export const restore = {
  title: 'Restore from a backup',
  description: "Replace this phone's records",
  screenTitle: 'Restore',
  startTitle: 'Choose your backup file',
  startMessage: 'Its name starts with "Mewtrition-backup". You\'ll see what it holds before anything changes.',
  chooseFile: 'Choose file',
  chooseAnotherFile: 'Choose another file',
  checking: 'Checking the backup…',
  restoring: 'Restoring your records…',
  keepOpen: 'Keep the app open for a moment.',
  contentsTitle: 'Backup of {{date}}',
  noCats: 'No cats',
  noRecords: 'No days recorded',
  recordedDays_one: '{{count}} day since {{date}}',
  recordedDays_other: '{{count}} days since {{date}}',
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  otherContents: 'With plans and preferences',
  missedDays_one: '{{count}} day since this backup',
  missedDays_other: '{{count}} days since this backup',
  fillFromPlan: 'Fill from the plan',
  fillFromPlanDescription: 'The usual meals count as eaten.',
  markUntracked: 'Mark as not tracked',
  markUntrackedDescription: 'Left out of graphs and averages.',
  submit: 'Restore this backup',
  confirmTitle: 'Replace everything on this phone?',
  confirmMessage:
    "The cats, foods and records on this phone are replaced by the backup of {{date}}. Anything entered since then is lost. This can't be undone.",
  confirm: 'Replace',
  done: 'Backup restored.',
  failed: "The backup couldn't be restored, and nothing was changed. Check this phone's free space and try again.",
  nothingChanged: 'Nothing on this phone was changed.',
  problems: {
    tooLarge: {
      title: 'This file is too large',
      message: 'It is over {{megabytes}} MB, and no Mewtrition backup is that large.',
    },
    unreadable: {
      title: "This file couldn't be opened",
      message: 'Check that it is a Mewtrition backup and that it has finished downloading to this phone.',
    },
    notBackup: {
      title: "This isn't a Mewtrition backup",
      message: 'Look for a file whose name starts with "Mewtrition-backup". CSV and PDF files can\'t be restored.',
    },
    truncated: {
      title: 'This backup is incomplete',
      message: 'Part of the file is missing or garbled. Download or copy it again, or use an earlier backup.',
    },
    newerFormat: {
      title: 'This backup needs a newer app',
      message: 'It was made by a newer version of Mewtrition. Update the app, then choose it again.',
    },
    invalid: {
      title: 'This backup is damaged',
      message: 'Some of its records or photos are not valid. Use an unedited copy or an earlier backup.',
    },
  },
} as const;

export const recovery = {
  causes: {
    unreadable: {
      title: "Your records couldn't be opened",
      message: 'Nothing has been deleted. Try again, or close the app and restart your phone.',
    },
    partial: {
      title: "Some data couldn't be read",
      message: 'If reopening the app does not help, continue without it. What is left of it stays on this phone.',
    },
    newerFormat: {
      title: 'Update Mewtrition',
      message: 'Your records were saved by a newer version. They are safe, and will open once you update the app.',
    },
  },
  parts: {
    settings: { title: 'Preferences', effect: 'They go back to the defaults.' },
    sharing: { title: 'Community sharing', effect: "It is turned off. What was already shared can't be withdrawn." },
  },
  continue: 'Continue with the rest',
  stillUnreadable: "Your records still couldn't be opened.",
  writeFailed: "That didn't work, and no records were changed. Check this phone's free space.",
  otherOptions: 'Other options',
  startOver: 'Start over',
  startOverTitle: 'Delete everything and start over?',
  startOverMessage: "All cats, foods and records on this phone are deleted. This can't be undone.",
  startOverConfirm: 'Delete everything',
} as const;

export const csv = {
  title: 'Export CSV',
  description: 'For Excel or Numbers',
  exporting: 'Creating the file…',
  prompt: 'Both files cover all your cats, up to today. Daily totals include weights and memos.',
  noRecords: 'There are no records to export yet. Add a cat first.',
  created: 'CSV file created.',
  failed: "The file couldn't be created. Check this phone's free space and try again.",
  tables: { days: 'Daily totals', entries: 'Every meal' },
  columns: {
    date: 'Date',
    cat: 'Cat',
    status: 'Status',
    grams: 'Amount (g)',
    kcal: 'Calories (kcal)',
    targetKcal: 'Target (kcal)',
    weight: 'Weight ({{unit}})',
    memo: 'Memo',
    tag: 'Meal',
    food: 'Food',
    kcalPer100g: 'kcal per 100 g',
  },
} as const;

export const dataStorage = {
  title: 'About data storage',
  description: 'What stays and what is sent',
  localTitle: 'Only on this phone',
  networkTitle: 'What uses the internet',
  networkFootnote:
    "As with any website, a server that the app contacts sees your phone's IP address. Everything else works offline.",
  topics: {
    records: {
      title: 'Your records',
      text: 'Cats, photos, plans, meals, weights and memos. There is no account, and the app never uploads them.',
    },
    cloud: {
      title: 'Not in cloud backups',
      text: 'iCloud and Google backups leave out your records and photos. If you delete the app or lose the phone, only your own backup brings them back.',
    },
    files: {
      title: 'Files you create',
      text: 'A backup, CSV file or vet report goes only where you send it. It has no password, so anyone with the file can read it.',
    },
    lookup: {
      title: 'Barcode lookup',
      text: "Sends only the barcode's digits to the Mewtrition server, which may ask an open product database for them.",
    },
    images: {
      title: 'Product images',
      text: 'They are downloaded from the site that hosts them, which sees which image was asked for.',
    },
    community: {
      title: 'Community list',
      text: 'Opening the tab downloads the list. That sends nothing about you or your cats.',
    },
    sharing: {
      title: 'Sharing, if you turn it on',
      text: "At most once a day, sends each food's barcode, how many days you used it, and a random install ID. Turning it off deletes them from the server.",
    },
  },
} as const;
