export const dayStatuses = {
  fromPlan: 'プランどおり',
  edited: '変更あり',
  untracked: '記録対象外',
  empty: '食事の記録なし',
};

export const calendar = {
  noCat: '毎日の食事と体重がここに表示されます。',
  backToToday: '今日に戻る',
  previousMonth: '前の月',
  nextMonth: '次の月',
  chooseMonth: '月を選択',
  previousYear: '前の年',
  nextYear: '次の年',
  year: '{{year}}年',
  overTarget: '目標超え',
};

export const ranges = {
  title: '期間',
  dates: '{{firstDate}}〜{{lastDate}}',
  short: { week: '1週', month: '1か月', quarter: '3か月', year: '1年' },
  long: { week: '1週間', month: '1か月', quarter: '3か月', year: '1年' },
};

export const graphs = {
  noCat: '体重とカロリーの推移がここに表示されます。',
  metric: 'グラフの種類',
  metrics: { weight: '体重', calories: 'カロリー' },
  series: {
    weight: { daily: '測定した体重', weekly: '週の平均' },
    calories: { daily: '1日の合計', weekly: '週ごとの1日平均' },
  },
  description: {
    weight: '体重のグラフ、{{dates}}。最小{{min}}、最大{{max}}。',
    calories: 'カロリーのグラフ、{{dates}}。最小{{min}}、最大{{max}}。',
  },
  target: '目標 {{value}}',
  changedTarget: '目標（最新 {{value}}）',
  openDay: 'この日を開く',
  noWeightTitle: '体重の記録がまだありません',
  noWeightMessage: '週に1回ほど{{name}}の体重を測ると、推移が見られます。',
  noWeightInRangeTitle: 'この期間の体重はありません',
  noWeightInRangeMessage: '前回は{{date}}の{{weight}}です。',
  addWeight: '今日の体重を入力',
  noMealsTitle: 'この期間の食事はありません',
  noMealsMessage: '食事のない日と記録対象外の日は、グラフに表示されません。',
  openToday: '今日を開く',
};

export const statistics = {
  noValue: '—',
  noValueLabel: 'データなし',
  averageKcal: '1日の平均kcal',
  share: '{{part}} / {{total}}',
  withinTarget_other: '目標内の日数',
  mealDays_other: '食事のある日数',
  weights_other: '体重の記録',
  memos_other: 'メモ',
  latest: '最新（{{date}}）',
  change: '体重の変化',
  changeSince: '{{date}}から',
  gain: '+{{weight}}',
  loss: '−{{weight}}',
  aboveTarget: '目標より重い',
  belowTarget: '目標より軽い',
  atTarget: '目標との差',
};

export const trend = {
  losing: '週に約{{percent}}%減っています',
  gaining: '週に約{{percent}}%増えています',
  steady: '体重は安定しています',
  unavailable: '傾向を出すには、{{dayCount}}日以上にわたる{{weightCount}}回以上の測定が必要です。',
  rapidLoss: '減量中の猫は、週に{{min}}〜{{max}}%減るのが一般的です。それより速いので、獣医師に相談してみてください。',
};

export const vetReport = {
  title: '通院用レポート',
  explanation: '{{name}}の体重、カロリー、食事プラン、メモをPDFにまとめます。獣医師への送信や印刷に使えます。',
  noRecords: 'この期間の記録はありません。レポートには目標とプランだけが載ります。',
  share: 'PDFを共有',
  creating: 'レポートを作成中…',
  created: 'レポートを作成しました。',
  failed: 'レポートを作成または共有できませんでした。端末の空き容量を確認して、もう一度お試しください。',
};

export const reportDocument = {
  fileName: '{{name}} 通院用レポート {{firstDate}} {{lastDate}}',
  title: '食事と体重のレポート',
  source: '飼い主によるMewtritionの記録より（{{date}}）',
  days_other: '{{count}}日間',
  weeks_other: '{{count}}週齢',
  months_other: '{{count}}か月齢',
  years_other: '{{count}}歳',
  age: '年齢',
  ageWithBirthDate: '{{age}}（{{date}}生まれ）',
  notSet: '未設定',
  trendBasis: '{{weightCount}}回の測定の最小二乗近似（平均体重比）',
  rapidLoss: '減量中の猫に推奨される週{{min}}〜{{max}}%より速いペースです。',
  daysTitle: '記録の内訳',
  daysNote:
    '「プランどおり」は自動で記録された日、「変更あり」は飼い主が食事を変更したかメモを書いた日です。記録対象外の日と食事のない日は、カロリーの集計に含まれません。',
  planTitle: '現在の食事プラン',
  noPlan: '食事プランは未設定です。',
  meal: '食事',
  food: 'フード',
  energy: 'エネルギー',
  amount: '量',
  total: '1日の合計',
  memosTitle: 'メモ（新しい順）',
};
