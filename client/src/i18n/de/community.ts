export const scanner = {
  hint: 'Halte den Barcode in den Rahmen',
  torch: 'Taschenlampe',
  typeBarcode: 'Barcode eintippen',
  typeHint: 'Gib auch die kleinen Ziffern an beiden Enden ein.',
  lookUp: 'Produkt suchen',
  lookingUp: 'Produkt wird gesucht…',
  requestTitle: 'Mit der Kamera scannen',
  requestMessage:
    'Der Barcode einer Packung liefert Name und Bild des Futters. Es wird kein Foto aufgenommen oder gespeichert.',
  requestAction: 'Weiter',
  deniedTitle: 'Kein Zugriff auf die Kamera',
  deniedMessage:
    'Erlaube die Kamera zum Scannen in den Einstellungen des Geräts. Du kannst das Futter auch ohne sie anlegen.',
  openSettings: 'Einstellungen öffnen',
  askAgainMessage: 'Du kannst sie auch hier erlauben.',
  askAgain: 'Erneut fragen',
  failedTitle: 'Die Kamera ist nicht gestartet',
  failedMessage: 'Vielleicht nutzt eine andere App sie gerade. Du kannst das Futter auch ohne sie anlegen.',
};

export const community = {
  subtitle: 'Was andere füttern',
  noCat: 'Danach siehst du, welches Futter andere am meisten nutzen.',
  listTitle: 'Beliebtes Futter',
  loading: 'Beliebtes Futter wird geladen',
  lastUpdated: 'Stand: {{time}}',
  ownerCount_one: '{{count}} Haushalt',
  ownerCount_other: '{{count, number}} Haushalte',
  averageDays_one: 'im Schnitt {{count}} Tag',
  averageDays_other: 'im Schnitt {{count, number}} Tage',
  unnamedFood: 'Barcode {{barcode}}',
  addFood: 'Zu deinem Futter hinzufügen',
  ownFood: 'Schon bei deinem Futter',
  emptyTitle: 'Noch kein beliebtes Futter',
  emptyMessage: 'Ein Futter erscheint hier, sobald mindestens 3 Haushalte es teilen.',
  unreachableTitle: 'Dienst nicht erreichbar',
  unreachableMessage: 'Prüfe deine Verbindung. Der Rest der App funktioniert offline.',
  outdated: 'Die Liste ließ sich nicht aktualisieren.',
};

export const sharing = {
  bannerOffTitle: 'Teilen ist aus',
  bannerOffMessage: 'Dein Futter zählt nicht mit.',
  bannerOnTitle: 'Teilen ist an',
  bannerOnMessage: 'Danke fürs Mitmachen.',
  bannerDeleteMessage: 'Das Löschen deiner geteilten Daten steht noch aus.',
  toggle: 'Mein Futter teilen',
  toggleHint: 'Anonym und freiwillig',
  consentSent:
    'Höchstens einmal am Tag sendet die App den Barcode jedes Futters und die Zahl der Fütterungstage, dazu eine zufällige Installations-ID, damit du nur einmal zählst.',
  consentPrivate: 'Namen, Fotos, Gewichte, Notizen und Mengen deiner Katzen werden nie gesendet.',
  consentDelete: 'Ausschalten löscht, was du geteilt hast.',
  lastSent: 'Zuletzt gesendet: {{time}}. Die App sendet morgen wieder.',
  pendingSubmit: 'Das Senden steht noch aus. Die App versucht es weiter, solange sie geöffnet ist.',
  pendingDelete: 'Das Löschen steht noch aus. Die App versucht es weiter, solange sie geöffnet ist.',
};

export const productData = {
  title: 'Produktdaten',
  credit: 'Mitwirkende von Open Pet Food Facts',
  licenses:
    'Die Produktdatenbank steht unter ODbL 1.0, ihre Inhalte unter DbCL 1.0 und ihre Bilder unter CC BY-SA 3.0.',
  linkFailed: '{{url}} ließ sich nicht öffnen.',
};
