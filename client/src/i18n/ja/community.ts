export const scanner = {
  hint: 'バーコードを枠の中に合わせてください',
  torch: 'ライト',
  typeBarcode: 'バーコードを入力',
  typeHint: '両端の小さな数字も入力してください。',
  lookUp: '商品を検索',
  lookingUp: '商品を検索中…',
  requestTitle: 'カメラでスキャン',
  requestMessage: 'パッケージのバーコードから、フードの名前と画像を入力します。写真の撮影や保存は行いません。',
  requestAction: '続ける',
  deniedTitle: 'カメラへのアクセスがオフです',
  deniedMessage: 'スキャンするには、端末の設定でカメラを許可してください。カメラなしでもフードは追加できます。',
  openSettings: '設定を開く',
  askAgainMessage: 'ここで許可することもできます。',
  askAgain: 'もう一度確認',
  failedTitle: 'カメラを起動できませんでした',
  failedMessage: 'ほかのアプリが使用中かもしれません。カメラなしでもフードは追加できます。',
};

export const community = {
  subtitle: 'ほかの飼い主さんのフード',
  noCat: '登録すると、よく使われているフードが見られます。',
  listTitle: '人気のフード',
  loading: '人気のフードを読み込み中',
  lastUpdated: '最終更新 {{time}}',
  ownerCount_other: '{{count, number}}人',
  averageDays_other: '平均{{count, number}}日',
  unnamedFood: 'バーコード {{barcode}}',
  addFood: '自分のフードに追加',
  ownFood: '登録済みのフード',
  emptyTitle: '人気のフードはまだありません',
  emptyMessage: '3人以上が共有したフードがここに表示されます。',
  unreachableTitle: 'サービスに接続できません',
  unreachableMessage: '通信状況を確認してください。ほかの機能はオフラインで使えます。',
  outdated: '一覧を更新できませんでした。',
};

export const sharing = {
  bannerOffTitle: '共有はオフです',
  bannerOffMessage: 'あなたのフードは集計されません。',
  bannerOnTitle: '共有はオンです',
  bannerOnMessage: 'ご協力ありがとうございます。',
  bannerDeleteMessage: '共有したデータは削除待ちです。',
  toggle: 'フードを共有する',
  toggleHint: '匿名・任意です',
  consentSent:
    '1日1回まで、各フードのバーコードと使った日数を送信します。重複して数えないよう、ランダムなインストールIDを添えます。',
  consentPrivate: '猫の名前、写真、体重、メモ、食事の量は送信されません。',
  consentDelete: 'オフにすると、共有したデータは削除されます。',
  lastSent: '前回の送信: {{time}}。次回は明日です。',
  pendingSubmit: '送信待ちです。アプリを開いている間、再試行します。',
  pendingDelete: '共有したデータの削除待ちです。アプリを開いている間、再試行します。',
};

export const productData = {
  title: '商品データ',
  credit: 'Open Pet Food Factsの協力者',
  licenses: '商品データベースはODbL 1.0、その内容はDbCL 1.0、画像はCC BY-SA 3.0で提供されています。',
  linkFailed: '{{url}}を開けませんでした。',
};
