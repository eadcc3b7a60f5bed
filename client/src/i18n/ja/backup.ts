export const backup = {
  section: 'データ',
  create: '今すぐバックアップ',
  creating: 'バックアップを作成中…',
  never: 'バックアップはまだありません',
  lastCreated: '前回の作成: {{date}}',
  created: 'バックアップを作成しました。保存先や送信先にファイルがあるか確認してください。',
  failed: 'バックアップを作成できませんでした。端末の空き容量を確認して、もう一度お試しください。',
  tooLarge: '{{megabytes}} MBを超えるため、バックアップを作成できませんでした。CSVの書き出しは使えます。',
  invalid: '一部の記録が壊れているため、バックアップを作成できませんでした。CSVの書き出しは使えます。',
};

export const restore = {
  title: 'バックアップから復元',
  description: 'この端末の記録を置き換えます',
  screenTitle: '復元',
  startTitle: 'バックアップファイルを選択',
  startMessage: 'ファイル名は「Mewtrition-backup」で始まります。変更の前に内容を確認できます。',
  chooseFile: 'ファイルを選ぶ',
  chooseAnotherFile: '別のファイルを選ぶ',
  checking: 'バックアップを確認中…',
  restoring: '記録を復元中…',
  keepOpen: 'アプリを開いたままお待ちください。',
  contentsTitle: '{{date}}のバックアップ',
  noCats: '猫の登録なし',
  noRecords: '記録なし',
  recordedDays_other: '{{date}}から{{count}}日分',
  photoCount_other: '写真{{count}}枚',
  otherContents: 'プランと設定を含みます',
  missedDays_other: 'バックアップ後の{{count}}日間',
  fillFromPlan: 'プランどおりに記録',
  fillFromPlanDescription: 'いつものごはんを食べたものとします。',
  markUntracked: '記録対象外にする',
  markUntrackedDescription: 'グラフや平均には含まれません。',
  submit: 'このバックアップを復元',
  confirmTitle: 'アプリのデータをすべて置き換えますか？',
  confirmMessage:
    'この端末の猫・フード・記録が{{date}}のバックアップに置き換えられ、それ以降の入力は失われます。元に戻すことはできません。',
  confirm: '置き換える',
  done: 'バックアップを復元しました。',
  failed: '復元できませんでした。データは変更されていません。端末の空き容量を確認して、もう一度お試しください。',
  nothingChanged: 'この端末のデータは変更されていません。',
  problems: {
    tooLarge: {
      title: 'ファイルが大きすぎます',
      message: '{{megabytes}} MBを超えています。Mewtritionのバックアップがこの大きさになることはありません。',
    },
    unreadable: {
      title: 'ファイルを開けませんでした',
      message: 'Mewtritionのバックアップであることと、ダウンロードが完了していることを確認してください。',
    },
    notBackup: {
      title: 'Mewtritionのバックアップではありません',
      message: '名前が「Mewtrition-backup」で始まるファイルを選んでください。CSVやPDFからは復元できません。',
    },
    truncated: {
      title: 'バックアップが不完全です',
      message:
        'ファイルの一部が欠けているか壊れています。もう一度ダウンロードまたはコピーするか、以前のバックアップを使ってください。',
    },
    newerFormat: {
      title: 'アプリの更新が必要です',
      message: '新しいバージョンのMewtritionで作成されたファイルです。アプリを更新してから選び直してください。',
    },
    invalid: {
      title: 'バックアップが壊れています',
      message: '一部の記録や写真が正しくありません。編集していないコピーか、以前のバックアップを使ってください。',
    },
  },
};

export const recovery = {
  causes: {
    unreadable: {
      title: '記録を開けませんでした',
      message: '何も削除されていません。再試行するか、アプリを閉じて端末を再起動してください。',
    },
    partial: {
      title: '一部のデータを読み込めません',
      message: 'アプリを開き直しても直らない場合は、その部分を除いて続けられます。読み込めないデータは端末に残ります。',
    },
    newerFormat: {
      title: 'Mewtritionを更新してください',
      message: '記録は新しいバージョンで保存されています。データは無事で、アプリを更新すると開けます。',
    },
  },
  parts: {
    settings: { title: '設定', effect: '初期設定に戻ります。' },
    sharing: { title: 'フードの共有', effect: 'オフになります。共有済みのデータは取り消せません。' },
  },
  continue: '残りのデータで続ける',
  stillUnreadable: 'まだ記録を開けません。',
  writeFailed: '処理できませんでした。記録は変更されていません。端末の空き容量を確認してください。',
  otherOptions: 'その他の方法',
  startOver: '最初からやり直す',
  startOverTitle: 'すべて削除してやり直しますか？',
  startOverMessage: 'この端末の猫・フード・記録がすべて削除されます。元に戻すことはできません。',
  startOverConfirm: 'すべて削除',
};

export const csv = {
  title: 'CSVを書き出す',
  description: 'ExcelやNumbersで開けます',
  exporting: 'ファイルを作成中…',
  prompt: 'どちらも、すべての猫の今日までの記録が対象です。日ごとの合計には体重とメモが含まれます。',
  noRecords: '書き出す記録がまだありません。先に猫を追加してください。',
  created: 'CSVファイルを作成しました。',
  failed: 'ファイルを作成できませんでした。端末の空き容量を確認して、もう一度お試しください。',
  tables: { days: '日ごとの合計', entries: 'すべての食事' },
  columns: {
    date: '日付',
    cat: '猫',
    status: '状態',
    grams: '量（g）',
    kcal: 'カロリー（kcal）',
    targetKcal: '目標（kcal）',
    weight: '体重（{{unit}}）',
    memo: 'メモ',
    tag: '食事',
    food: 'フード',
    kcalPer100g: '100 gあたりのkcal',
  },
};

export const dataStorage = {
  title: 'データの保存について',
  description: '端末に残るものと送信されるもの',
  localTitle: 'この端末だけに保存',
  networkTitle: 'インターネットを使う機能',
  networkFootnote:
    '一般のウェブサイトと同じく、接続先のサーバーには端末のIPアドレスが伝わります。これ以外の機能はオフラインで使えます。',
  topics: {
    records: {
      title: 'あなたの記録',
      text: '猫、写真、プラン、食事、体重、メモ。アカウントはなく、アプリがこれらをアップロードすることはありません。',
    },
    cloud: {
      title: 'クラウドには保存されません',
      text: '記録と写真はiCloudやGoogleのバックアップに含まれません。アプリの削除や端末の紛失の際は、ご自身で作成したバックアップからのみ復元できます。',
    },
    files: {
      title: '作成したファイル',
      text: 'バックアップ、CSV、通院用レポートは、あなたが選んだ先にだけ送られます。パスワードはないため、ファイルを持つ人は誰でも読めます。',
    },
    lookup: {
      title: 'バーコード検索',
      text: 'バーコードの数字だけをMewtritionのサーバーに送ります。サーバーが公開の商品データベースに問い合わせることがあります。',
    },
    images: {
      title: '商品画像',
      text: '画像の配信元からダウンロードします。配信元には、どの画像が要求されたかが伝わります。',
    },
    community: {
      title: 'みんなのフード一覧',
      text: 'タブを開くと一覧をダウンロードします。あなたや猫の情報は送信されません。',
    },
    sharing: {
      title: '共有（オンにした場合）',
      text: '1日1回まで、各フードのバーコード、使った日数、ランダムなインストールIDを送ります。オフにするとサーバーから削除されます。',
    },
  },
};
