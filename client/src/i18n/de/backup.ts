export const backup = {
  section: 'Deine Daten',
  create: 'Backup erstellen',
  creating: 'Backup wird erstellt…',
  never: 'Noch kein Backup',
  lastCreated: 'Zuletzt erstellt am {{date}}',
  created: 'Backup erstellt. Prüfe, ob die Datei am gewählten Ort angekommen ist.',
  failed: 'Das Backup konnte nicht erstellt werden. Prüfe den freien Speicherplatz und versuche es erneut.',
  tooLarge:
    'Es wurde kein Backup erstellt, weil es größer als {{megabytes}} MB wäre. CSV-Dateien kannst du weiter exportieren.',
  invalid:
    'Es wurde kein Backup erstellt, weil einige Einträge beschädigt sind. CSV-Dateien kannst du weiter exportieren.',
};

export const restore = {
  title: 'Backup wiederherstellen',
  description: 'Ersetzt die Einträge auf diesem Gerät',
  screenTitle: 'Wiederherstellen',
  startTitle: 'Wähle deine Backup-Datei',
  startMessage: 'Ihr Name beginnt mit „Mewtrition-backup“. Du siehst den Inhalt, bevor sich etwas ändert.',
  chooseFile: 'Datei wählen',
  chooseAnotherFile: 'Andere Datei wählen',
  checking: 'Backup wird geprüft…',
  restoring: 'Einträge werden wiederhergestellt…',
  keepOpen: 'Lass die App kurz geöffnet.',
  contentsTitle: 'Backup vom {{date}}',
  noCats: 'Keine Katzen',
  noRecords: 'Keine Tage eingetragen',
  recordedDays_one: '{{count}} Tag seit {{date}}',
  recordedDays_other: '{{count}} Tage seit {{date}}',
  photoCount_one: '{{count}} Foto',
  photoCount_other: '{{count}} Fotos',
  otherContents: 'Mit Plänen und Einstellungen',
  missedDays_one: '{{count}} Tag seit diesem Backup',
  missedDays_other: '{{count}} Tage seit diesem Backup',
  fillFromPlan: 'Nach Plan eintragen',
  fillFromPlanDescription: 'Die üblichen Mahlzeiten gelten als gefressen.',
  markUntracked: 'Als nicht erfasst markieren',
  markUntrackedDescription: 'Zählt nicht in Diagrammen und Mittelwerten.',
  submit: 'Dieses Backup wiederherstellen',
  confirmTitle: 'Alle Daten der App ersetzen?',
  confirmMessage:
    'Katzen, Futter und Einträge auf diesem Gerät werden durch das Backup vom {{date}} ersetzt. Alles seither Eingegebene geht verloren. Das lässt sich nicht rückgängig machen.',
  confirm: 'Ersetzen',
  done: 'Backup wiederhergestellt.',
  failed:
    'Das Backup konnte nicht wiederhergestellt werden, und nichts wurde geändert. Prüfe den freien Speicherplatz und versuche es erneut.',
  nothingChanged: 'Auf diesem Gerät wurde nichts geändert.',
  problems: {
    tooLarge: {
      title: 'Diese Datei ist zu groß',
      message: 'Sie hat über {{megabytes}} MB, und so groß ist kein Mewtrition-Backup.',
    },
    unreadable: {
      title: 'Diese Datei ließ sich nicht öffnen',
      message: 'Prüfe, ob sie ein Mewtrition-Backup ist und vollständig auf dieses Gerät geladen wurde.',
    },
    notBackup: {
      title: 'Das ist kein Mewtrition-Backup',
      message:
        'Suche eine Datei, deren Name mit „Mewtrition-backup“ beginnt. CSV- und PDF-Dateien lassen sich nicht wiederherstellen.',
    },
    truncated: {
      title: 'Dieses Backup ist unvollständig',
      message:
        'Ein Teil der Datei fehlt oder ist unlesbar. Lade oder kopiere sie erneut, oder nimm ein älteres Backup.',
    },
    newerFormat: {
      title: 'Dieses Backup braucht eine neuere App',
      message: 'Es stammt von einer neueren Version von Mewtrition. Aktualisiere die App und wähle es dann erneut.',
    },
    invalid: {
      title: 'Dieses Backup ist beschädigt',
      message: 'Einige Einträge oder Fotos sind ungültig. Nimm eine unveränderte Kopie oder ein älteres Backup.',
    },
  },
};

export const recovery = {
  causes: {
    unreadable: {
      title: 'Deine Einträge ließen sich nicht öffnen',
      message: 'Nichts wurde gelöscht. Versuche es erneut, oder schließe die App und starte dein Gerät neu.',
    },
    partial: {
      title: 'Einige Daten sind nicht lesbar',
      message:
        'Wenn ein Neustart der App nicht hilft, fahre ohne sie fort. Was von ihnen übrig ist, bleibt auf diesem Gerät.',
    },
    newerFormat: {
      title: 'Mewtrition aktualisieren',
      message: 'Deine Einträge stammen von einer neueren Version. Sie sind sicher und öffnen sich nach dem Update.',
    },
  },
  parts: {
    settings: { title: 'Einstellungen', effect: 'Sie werden auf den Standard zurückgesetzt.' },
    sharing: {
      title: 'Teilen mit der Community',
      effect: 'Es wird ausgeschaltet. Bereits Geteiltes lässt sich nicht zurückziehen.',
    },
  },
  continue: 'Mit dem Rest fortfahren',
  stillUnreadable: 'Deine Einträge lassen sich weiterhin nicht öffnen.',
  writeFailed: 'Das hat nicht geklappt, und kein Eintrag wurde geändert. Prüfe den freien Speicherplatz.',
  otherOptions: 'Weitere Möglichkeiten',
  startOver: 'Neu anfangen',
  startOverTitle: 'Alles löschen und neu anfangen?',
  startOverMessage:
    'Alle Katzen, Futtersorten und Einträge auf diesem Gerät werden gelöscht. Das lässt sich nicht rückgängig machen.',
  startOverConfirm: 'Alles löschen',
};

export const csv = {
  title: 'CSV exportieren',
  description: 'Für Excel oder Numbers',
  exporting: 'Datei wird erstellt…',
  prompt: 'Beide Dateien umfassen alle Katzen bis heute. Die Tagessummen enthalten Gewichte und Notizen.',
  noRecords: 'Es gibt noch nichts zu exportieren. Füge zuerst eine Katze hinzu.',
  created: 'CSV-Datei erstellt.',
  failed: 'Die Datei konnte nicht erstellt werden. Prüfe den freien Speicherplatz und versuche es erneut.',
  tables: { days: 'Tagessummen', entries: 'Jede Mahlzeit' },
  columns: {
    date: 'Datum',
    cat: 'Katze',
    status: 'Status',
    grams: 'Menge (g)',
    kcal: 'Kalorien (kcal)',
    targetKcal: 'Ziel (kcal)',
    weight: 'Gewicht ({{unit}})',
    memo: 'Notiz',
    tag: 'Mahlzeit',
    food: 'Futter',
    kcalPer100g: 'kcal pro 100 g',
  },
};

export const dataStorage = {
  title: 'Über deine Daten',
  description: 'Was bleibt und was gesendet wird',
  localTitle: 'Nur auf diesem Gerät',
  networkTitle: 'Was das Internet nutzt',
  networkFootnote:
    'Wie bei jeder Website sieht ein Server, den die App kontaktiert, die IP-Adresse deines Geräts. Alles andere funktioniert offline.',
  topics: {
    records: {
      title: 'Deine Einträge',
      text: 'Katzen, Fotos, Pläne, Mahlzeiten, Gewichte und Notizen. Es gibt kein Konto, und die App lädt sie nie hoch.',
    },
    cloud: {
      title: 'Nicht in Cloud-Backups',
      text: 'Backups von iCloud und Google lassen deine Einträge und Fotos aus. Wenn du die App löschst oder das Gerät verlierst, bringt nur dein eigenes Backup sie zurück.',
    },
    files: {
      title: 'Dateien, die du erstellst',
      text: 'Ein Backup, eine CSV-Datei oder ein Bericht geht nur dorthin, wohin du es schickst. Es gibt kein Passwort: Wer die Datei hat, kann sie lesen.',
    },
    lookup: {
      title: 'Barcode-Suche',
      text: 'Sendet nur die Ziffern des Barcodes an den Mewtrition-Server, der dazu eine offene Produktdatenbank abfragen kann.',
    },
    images: {
      title: 'Produktbilder',
      text: 'Sie werden von der Website geladen, auf der sie liegen. Diese sieht, welches Bild abgerufen wurde.',
    },
    community: {
      title: 'Community-Liste',
      text: 'Beim Öffnen des Tabs wird die Liste geladen. Dabei wird nichts über dich oder deine Katzen gesendet.',
    },
    sharing: {
      title: 'Teilen, wenn du es einschaltest',
      text: 'Sendet höchstens einmal am Tag den Barcode jedes Futters, die Zahl der Fütterungstage und eine zufällige Installations-ID. Ausschalten löscht sie vom Server.',
    },
  },
};
