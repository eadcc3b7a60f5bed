export const scanner = {
  hint: 'Hold the barcode inside the frame',
  torch: 'Flashlight',
  typeBarcode: 'Type the barcode',
  typeHint: 'Include the small digits at both ends.',
  lookUp: 'Find product',
  lookingUp: 'Looking up the product…',
  requestTitle: 'Scan with your camera',
  requestMessage: "A package's barcode fills in the food's name and image. No photo is taken or stored.",
  requestAction: 'Continue',
  deniedTitle: 'Camera access is off',
  deniedMessage: "To scan, allow the camera in this phone's settings. You can also add the food without it.",
  openSettings: 'Open settings',
  askAgainMessage: 'You can also allow it here.',
  askAgain: 'Ask again',
  failedTitle: "The camera didn't start",
  failedMessage: 'Another app may be using it. You can also add the food without it.',
} as const;

export const community = {
  subtitle: 'What other owners feed',
  noCat: 'Then see which foods other owners use most.',
  listTitle: 'Most used foods',
  loading: 'Loading the most used foods',
  lastUpdated: 'Last updated {{time}}',
  ownerCount_one: '{{count}} owner',
  ownerCount_other: '{{count, number}} owners',
  averageDays_one: '{{count}} day on average',
  averageDays_other: '{{count, number}} days on average',
  unnamedFood: 'Barcode {{barcode}}',
  addFood: 'Add to your foods',
  ownFood: 'In your foods',
  emptyTitle: 'No popular foods yet',
  emptyMessage: 'A food appears here once at least 3 owners share it.',
  unreachableTitle: "Can't reach the service",
  unreachableMessage: 'Check your connection. The rest of the app works offline.',
  outdated: "Couldn't update the list.",
} as const;

export const sharing = {
  bannerOffTitle: 'Sharing is off',
  bannerOffMessage: 'Your foods are not counted.',
  bannerOnTitle: 'Sharing is on',
  bannerOnMessage: 'Thanks for helping out.',
  bannerDeleteMessage: 'What you shared is waiting to be deleted.',
  toggle: 'Share my foods',
  toggleHint: 'Anonymous and optional',
  consentSent:
    "At most once a day, the app sends each food's barcode and the number of days you used it, with a random install ID so that you are counted once.",
  consentPrivate: "Your cats' names, photos, weights, memos and amounts are never sent.",
  consentDelete: 'Turning sharing off deletes what you shared.',
  lastSent: 'Last sent {{time}}. The app sends again tomorrow.',
  pendingSubmit: 'Waiting to send. The app keeps trying while it is open.',
  pendingDelete: 'Waiting to delete what you shared. The app keeps trying while it is open.',
} as const;

export const productData = {
  title: 'Product data',
  credit: 'Open Pet Food Facts contributors',
  licenses:
    'The product database is licensed under ODbL 1.0, its contents under DbCL 1.0 and its images under CC BY-SA 3.0.',
  linkFailed: "{{url}} couldn't be opened.",
} as const;
