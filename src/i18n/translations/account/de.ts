import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  title: 'E-Mail-Erinnerungen',
  address: {
    heading: 'Erinnerungen im Postfach',
    message:
      'Melde dich ohne Passwort mit einem 6-stelligen Code an. Alles andere geht ohne Konto.',
    label: 'E-Mail',
    placeholder: 'name@example.com',
    send: 'Code senden',
  },
  disclosure: {
    sentTitle: 'Was dieses Handy verlässt',
    sent: 'Adresse, Sprache und Region. Je E-Mail-Erinnerung: Art des Eintrags, Termine und fälliger Betrag. Im Privatmodus entfällt der Betrag.',
    keptTitle: 'Was hier bleibt',
    kept: 'Namen, Salden, Limits, Kartennummern und alle Buchungen.',
  },
  code: {
    heading: 'Schau in dein Postfach',
    message: 'Gib den Code ein, der an {{email}} ging. Er gilt {{minutes}} Minuten.',
    label: '6-stelliger Code',
    verify: 'Anmelden',
    resend: 'Neuer Code',
    resent: 'Ein neuer Code ist unterwegs',
    changeAddress: 'Adresse ändern',
  },
  errors: {
    address: 'Gib eine Adresse wie name@example.com ein',
    wrongCode: 'Der Code stimmt nicht. Prüfe die neueste E-Mail und versuch es erneut.',
    expiredCode: 'Der Code ist abgelaufen oder wurde zu oft versucht. Fordere einen neuen an.',
    rateLimited: 'Zu viele Versuche. Versuch es in einer Stunde erneut.',
    unreachable:
      'Der Server ist nicht erreichbar. Prüfe die Verbindung und versuch es erneut. Der Rest der App funktioniert.',
    refused:
      'Die Anmeldung geht gerade nicht. Versuch es später erneut. Der Rest der App funktioniert.',
  },
  signedInAs: 'Angemeldet als',
  chooseItems: 'Einträge für E-Mails wählen',
  status: {
    pending: 'E-Mails können veraltet sein, bis deine Änderungen ankommen.',
    unsubscribed:
      'Du hast die E-Mails abbestellt. Bestätige einen neuen Code, um sie wieder zu bekommen.',
    resubscribe: 'Code senden',
    withoutEmail: 'Erinnerungen ohne E-Mail: {{number}}',
    addEmail: 'Aktivieren',
  },
  planNotice:
    'Auch dein bezahlter Tarif endet auf diesem Handy; „Käufe wiederherstellen“ holt ihn zurück.',
  signOut: {
    label: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Die E-Mails enden und deine Erinnerungen werden vom Server entfernt. Mitteilungen und alles auf diesem Handy bleiben.',
    done: 'Abgemeldet. Es kommen keine E-Mails mehr.',
    failed:
      'Der Server ist nicht erreichbar, daher bleibst du angemeldet. Versuch es erneut, wenn du online bist.',
  },
  deleteAccount: {
    label: 'Konto löschen',
    title: 'Konto löschen?',
    message:
      'Adresse, E-Mail-Erinnerungen und Preisalarme werden endgültig vom Server gelöscht. Alles auf diesem Handy bleibt. Ein Store-Abo wird dadurch nicht gekündigt.',
    done: 'Dein Konto ist gelöscht',
    failed:
      'Der Server ist nicht erreichbar, dein Konto wurde nicht gelöscht. Versuch es erneut, wenn du online bist.',
  },
};
