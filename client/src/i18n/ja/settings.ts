export const settings = {
  cats: '猫',
  kcalPerDay: '1日{{kcal}}',
  noTarget: '目標なし',
  paused: '一時停止中',
  reorder: '並べ替え',
  moveUp: '{{name}}を上へ',
  moveDown: '{{name}}を下へ',
  feeding: 'ごはん',
  foodCount_other: 'フード{{count}}件',
  preferences: '表示',
  weightUnit: '体重の単位',
  weightUnits: { kg: 'キログラム（kg）', lb: 'ポンド（lb）' },
  appearance: '外観',
  appearances: { system: '端末に合わせる', light: 'ライト', dark: 'ダーク' },
  language: '言語',
  languages: { system: '端末に合わせる', en: 'English', ja: '日本語', de: 'Deutsch' },
};

export const labels = {
  name: '名前',
  duplicate: 'この名前はすでに使われています。',
  deleteTitle: '「{{name}}」を削除しますか？',
  mergeBlockedTitle: 'このタグはまだ削除できません',
  mergeBlockedMessage:
    '{{cat}}のプランで{{food}}が合計{{grams}}になり、上限の{{max}}を超えます。先にプランを変更してください。',
  categories: {
    title: 'カテゴリ',
    description: 'フードの絞り込みに使います',
    add: 'カテゴリを追加',
    rename: 'カテゴリ名を変更',
    emptyTitle: 'カテゴリがありません',
    emptyMessage: '追加すると、フードを絞り込めます。',
    deleteMessage: 'フードはカテゴリなしとして残ります。',
  },
  tags: {
    title: '食事タグ',
    description: '1日の食事を分けて表示します',
    add: '食事タグを追加',
    rename: '食事タグ名を変更',
    emptyTitle: '食事タグがありません',
    emptyMessage: '「朝ごはん」などを追加すると、食事を分けて表示できます。',
    deleteMessage:
      'このタグの食事は「いつでも」に移ります。プランに同じフードがすでにある場合は、グラム数が合算されます。過去の合計は変わりません。',
  },
};
