export const firstRun = {
  message: 'いつものごはんを一度設定すれば、毎日自動で記録されます。',
  restore: 'バックアップから復元',
  privacy: 'アカウント不要。記録はこの端末だけに保存されます。',
};

export const home = {
  today: '今日',
  openDay: '{{date}}を開く',
  totalFood: '食事量',
  totalCalories: '合計カロリー',
  ofTarget: '/ {{target}}',
  leftForToday: '今日の残り',
  overTarget: '今日の目標より{{kcal}} kcal多めです',
  setTarget: '目標カロリーを設定',
  editPlan: 'プラン編集',
  noPlanTitle: '{{name}}の食事プランを設定',
  noPlanMessage: 'いつものフードを一度登録すれば、毎日記録されます。',
  setPlan: 'プランを設定',
  paused: '一時停止中です。{{name}}の食事は自動で記録されません。',
  resume: '再開',
  resetToPlan: '今日をプランどおりに戻す',
  resetTitle: '今日をプランどおりに戻しますか？',
  resetMessage: '今日変更した量と追加したフードが置き換えられます。体重とメモは残ります。',
  reset: '戻す',
};

export const weight = {
  title: '体重',
  previous: '{{weight}}（{{date}}）',
  noPrevious: '—',
  noPreviousLabel: '前回の体重なし',
};

export const meals = {
  title: 'ごはん',
  addFood: '追加',
  untagged: 'いつでも',
  planned: '予定{{grams}}',
  empty: 'この日の食事の記録はありません。',
  removed: '{{name}}を削除しました',
  untracked: '記録対象外です。この日はグラフや平均に含まれません。',
  trackAgain: '対象に戻す',
};

export const amount = {
  grams: '量（グラム）',
  decrease: '1 g減らす',
  increase: '1 g増やす',
  ateNone: '食べず',
  ateHalf: '半分',
  ateAll: '完食',
  leftSome: '残した…',
  halfPack: '½パック',
  wholePack: '1パック',
  served: 'あげた量',
  left: '残した量',
  leftTooHigh: '残した量は、あげた量以下にしてください。',
  meal: '食事',
  todayOnly: '今日だけ変更します。合計: {{total}}',
  dayOnly: '{{date}}だけ変更します。合計: {{total}}',
  removeFromDay: 'この日から削除',
};

export const plan = {
  title: '{{name}}の食事プラン',
  subtitle: '毎日自動で記録されます',
  underTarget: '目標まであと{{kcal}}',
  overTarget: '目標より{{kcal}}多め',
  onTarget: '目標どおり',
  noTarget: '目標カロリーは未設定',
  treatShare: 'おやつ{{percent}}%',
  treatNote: 'おやつがカロリーの{{percent}}%を超えています。獣医師はこれ以下に抑えることをすすめています。',
  addFood: 'フードを追加',
  emptyTitle: '{{name}}のいつものごはんは？',
  emptyMessage: 'フードごとに1日のグラム数を登録してください。',
  copyFrom: '{{name}}のプランをコピー',
  duplicate: 'このフードは、この食事のプランにすでにあります。',
  remove: 'プランから削除',
  save: 'プランを保存',
  saved: 'プランを保存しました',
  todayKeptMessage:
    '今日の記録は手動で変更されているため、そのままです。今日にも適用すると、変更した量と追加したフードが置き換えられます。',
  keepToday: '今日はそのまま',
  applyToToday: '今日にも適用',
};

export const dayDetail = {
  previousDay: '前の日',
  nextDay: '次の日',
  preview: 'まだ先の日付です。当日はこのプランで記録されます。',
  previewEmpty: 'まだ先の日付です。予定されている食事はありません。',
  memo: 'メモ',
  memoPlaceholder: '食欲、お薬、通院など',
  memoTooLong: 'メモは{{max}}文字以内にしてください。',
  markUntracked: '記録対象外にする…',
  changeUntracked: '複数の日を変更…',
};

export const untrackedRange = {
  title: '記録対象外',
  explanation:
    'ペットホテルなどで、{{name}}が何を食べたかわからない日に使います。グラフや平均には含まれません。体重とメモは残り、いつでも対象に戻せます。',
  noRecords: 'この期間の記録はありません。',
  mark_other: '{{count}}日分を対象外にする',
  restore_other: '{{count}}日分を対象に戻す',
};
