export const settings = {
  cats: 'Cats',
  kcalPerDay: '{{kcal}} a day',
  noTarget: 'No target',
  paused: 'Paused',
  reorder: 'Reorder',
  moveUp: 'Move {{name}} up',
  moveDown: 'Move {{name}} down',
  feeding: 'Feeding',
  foodCount_one: '{{count}} food',
  foodCount_other: '{{count}} foods',
  preferences: 'Preferences',
  weightUnit: 'Weight unit',
  weightUnits: { kg: 'Kilograms (kg)', lb: 'Pounds (lb)' },
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languages: { system: 'System', en: 'English', ja: '日本語', de: 'Deutsch' },
} as const;

export const labels = {
  name: 'Name',
  duplicate: 'That name is already in use.',
  deleteTitle: 'Delete "{{name}}"?',
  mergeBlockedTitle: "This tag can't be deleted yet",
  mergeBlockedMessage:
    "{{food}} would add up to {{grams}} in {{cat}}'s plan, and the most is {{max}}. Change that plan first.",
  categories: {
    title: 'Categories',
    description: 'Filter your foods',
    add: 'Add a category',
    rename: 'Rename category',
    emptyTitle: 'No categories',
    emptyMessage: 'Add one to filter your foods by it.',
    deleteMessage: 'Its foods stay, without a category.',
  },
  tags: {
    title: 'Meal tags',
    description: "Group a day's meals",
    add: 'Add a meal tag',
    rename: 'Rename meal tag',
    emptyTitle: 'No meal tags',
    emptyMessage: "Add one, such as Breakfast, to group a day's meals.",
    deleteMessage:
      'Its meals move to "Any time". If a plan already has the same food there, the grams are added together. Past totals stay the same.',
  },
} as const;
