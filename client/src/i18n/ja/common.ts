export const common = {
  appName: 'Mewtrition',
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  delete: '削除',
  done: '完了',
  ok: 'OK',
  save: '保存',
  undo: '元に戻す',
  tryAgain: '再試行',
  optional: '（任意）',
  settings: '設定',
  addCat: '猫を追加',
  firstCatTitle: '最初の猫を登録',
  chooseDate: '日付を選択',
  firstDay: '開始日',
  lastDay: '終了日',
  clearField: '{{field}}を消去',
  labeledValue: '{{label}}: {{value}}',
  editNamed: '{{name}}を編集',
  notSaved: '保存されていません。{{reason}}',
};

export const tabs = {
  Home: 'ホーム',
  Calendar: 'カレンダー',
  Graphs: 'グラフ',
  Community: 'みんな',
  scan: 'バーコードをスキャン',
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
  kcalOfTarget: '{{kcal}} / {{target}}',
  per100g: '100 gあたり{{kcal}}',
  estimatedPer100g: '100 gあたり{{kcal}}（推定）',
};

export const datePatterns = {
  weekdayLong: 'M月d日 EEEE',
  weekdayShort: 'M月d日(EEE)',
  monthDay: 'M/d',
  medium: 'yyyy/M/d',
  long: 'yyyy年M月d日',
  weekday: 'EEEE',
  weekdayAbbreviated: 'EEE',
  weekdayInitial: 'EEEEE',
  month: 'M月',
  monthYear: 'yyyy年M月',
  time: 'p',
  dateTime: 'M/d p',
};

export const seededLabels = {
  completeFood: '総合栄養食',
  treat: 'おやつ',
  prescription: '療法食',
  other: 'その他',
  breakfast: '朝ごはん',
  dinner: '夜ごはん',
};

export const validation = {
  name: '名前を1〜{{max}}文字で入力してください。',
  integerRange: '{{min}}〜{{max}}の整数を入力してください。',
  decimalRange: '{{min}}〜{{max}}の数値を入力してください。',
  weightRange: '{{min}}〜{{max}}の体重を入力してください。',
};

export const photo = {
  choose: '写真を選ぶ',
  change: '写真を変更',
  remove: '写真を削除',
  pickFailed: 'この写真を開けませんでした。別の写真をお試しください。',
  saveFailed: '写真を保存できませんでした。もう一度試すか、写真を削除してください。',
  downloadFailed: '画像をダウンロードできなかったため、画像なしで保存しました。',
};

export const prompts = {
  discardTitle: '変更を破棄しますか？',
  discardMessage: '変更した内容はまだ保存されていません。',
  discard: '破棄',
  keepEditing: '編集を続ける',
  distantTitle: '今日の日付は正しいですか？',
  distantMessage:
    'この端末の日付は{{today}}ですが、すでに{{lastDate}}まで記録があります。日付が間違っている場合は、それらの記録をそのまま残してください。',
  distantKeep: 'そのまま残す',
  distantUpdate: 'それらも変更',
};

export const appErrors = {
  crashTitle: '問題が発生しました',
  crashMessage: '保存済みの記録はこの端末に残っています。',
  writeFailed: '最新の変更がまだ保存されていません。端末の空き容量を確認してください。',
  writeStillFailing: 'まだ保存できません。アプリを終了せずに、空き容量を増やしてください。',
};
