import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  lock: {
    name: 'App-Sperre',
    subtitle: 'Sperrt nach einer Minute Abwesenheit',
    unavailable: 'Lege dafür einen Code auf diesem Handy fest',
    title: 'Duemap ist gesperrt',
    message: 'Nutze Gesicht, Fingerabdruck oder Code.',
    unlock: 'Entsperren',
    prompt: 'Duemap entsperren',
    confirmPrompt: 'Bestätige, dass du es bist',
    turnedOff: 'Die App-Sperre ist aus, weil dieses Handy keinen Code hat.',
  },
  backup: {
    title: 'Datensicherung',
    never: 'Noch keine Sicherung',
    last: 'Letzte Sicherung: {{date}}',
    reason:
      'Deine Daten liegen nur auf diesem Handy. Bewahre eine Sicherung gut auf, damit mit dem Handy nichts verloren geht.',
    create: 'Jetzt sichern',
    progress: 'Sicherung wird erstellt',
    note: 'Exportierte Dateien sind nicht verschlüsselt und zeigen alle Beträge, auch im Privatmodus.',
    tooLarge:
      'Die Sicherung wäre größer als {{megabytes}} MB. Exportiere alte Buchungen als Tabelle und lösche sie zuerst.',
  },
  csv: {
    title: 'Buchungen exportieren',
    subtitle: 'CSV-Datei für Tabellen',
    progress: 'Datei wird erstellt…',
    empty: 'Es gibt noch keine Buchungen zum Exportieren.',
    columns: {
      description: 'Beschreibung',
      category: 'Kategorie',
      account: 'Konto',
      toAccount: 'Umbuchung an',
    },
  },
  restore: {
    title: 'Sicherung wiederherstellen',
    subtitle: 'Du siehst vorher den Inhalt',
    reading: 'Datei wird gelesen…',
    sheetTitle: 'Stand vom {{date}}',
    tables: {
      cards: 'Karten',
      loans: 'Kredite und Ratenkäufe',
      subscriptions: 'Abos',
      transactions: 'Buchungen',
      budgets: 'Budgets',
    },
    warning: 'Das Wiederherstellen ersetzt alle Duemap-Daten auf diesem Handy.',
    confirm: 'Ersetzen und wiederherstellen',
    progress: 'Wird wiederhergestellt',
    done: 'Sicherung wiederhergestellt',
    errors: {
      foreign: 'Diese Datei ist keine Duemap-Sicherung. Suche eine Datei namens duemap-backup.',
      damaged:
        'Diese Sicherung ist beschädigt oder wurde bearbeitet. Nichts wurde geändert. Versuche eine andere Kopie.',
      newer:
        'Diese Sicherung stammt aus einer neueren Duemap-Version. Aktualisiere zuerst die App.',
      oversized: 'Diese Datei ist größer als {{megabytes}} MB und damit keine Duemap-Sicherung.',
      preferences: 'Deine Daten wurden wiederhergestellt, Sprache, Region und Währung aber nicht.',
    },
  },
  deletion: {
    title: 'Alle Daten löschen',
    question: 'Alles löschen?',
    message:
      'Das löscht deine Daten, Einstellungen und Erinnerungen von diesem Handy und dein Konto von unserem Server. Es lässt sich nicht rückgängig machen. Exportierte Sicherungen bleiben erhalten.',
    confirm: 'Alles löschen',
    pending:
      'Dein Konto, E-Mail-Erinnerungen und Preisalarme liegen noch auf unserem Server. Sie werden gelöscht, sobald Duemap online ist.',
  },
  recovery: {
    database: {
      title: 'Deine Daten ließen sich nicht öffnen',
      message:
        'Nichts wurde gelöscht. Schaffe Speicherplatz, aktualisiere Duemap und versuche es erneut. Exportiere die Datei, bevor du eine Sicherung einspielst.',
    },
    settings: {
      title: 'Deine Einstellungen sind nicht lesbar',
      message:
        'Deine Daten sind nicht betroffen. Nach dem Zurücksetzen wählst du Sprache, Region und Währung neu.',
    },
    export: 'Datendatei exportieren',
    resetSettings: 'Einstellungen zurücksetzen',
  },
  page: {
    title: 'Wo Daten liegen',
    device: {
      title: 'Nur auf diesem Handy',
      text: 'Deine Karten, Kredite, Abos, Prämien, Konten, Buchungen, Budgets, Ziele und eigenen Produkte. Duemap hat kein Bank-Login, keine Werbung und keine Analyse und nimmt diese Daten vom Cloud-Backup des Handys aus.',
    },
    outgoing: 'Was das Handy verlässt',
    feed: {
      title: 'Deals und Kurse',
      text: 'Deine Region, um Angebote zu laden. Der Server sieht deine IP-Adresse, Produktbilder kommen von den Shops.',
    },
    email: {
      title: 'E-Mail-Erinnerungen, nach Anmeldung',
      text: 'Deine Adresse, Sprache und Region sowie Art, Termine und fälliger Betrag jeder Erinnerung. Nie Namen. Im Privatmodus keine Beträge.',
    },
    alerts: {
      title: 'Preisalarme, wenn aktiviert',
      text: 'Deine beobachteten Produkte und Zielpreise, Sprache, Region und das Mitteilungs-Token dieses Handys.',
    },
    plan: {
      title: 'Pro oder Max, bei Kauf',
      text: 'Der Store-Beleg, dein Tarif und sein Enddatum.',
    },
    exports: {
      title: 'Dateien, die du exportierst',
      text: 'Sie gehen nur dorthin, wohin du sie sendest. Duemap löscht die temporäre Kopie, wenn du die App verlässt.',
    },
    note: '„Alle Daten löschen“ unter Mehr entfernt alles von diesem Handy und vom Server.',
  },
};
