import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  names: {
    free: 'Free',
    pro: 'Pro',
    max: 'Max',
  },
  title: 'Tarife',
  term: 'Abrechnungszeitraum',
  terms: {
    monthly: 'Monatlich',
    annual: 'Jährlich',
  },
  perTerm: {
    monthly: 'pro Monat',
    annual: 'pro Jahr',
  },
  taglines: {
    free: 'Alle Funktionen für wenige Karten',
    pro: 'Platz für den ganzen Haushalt',
    max: 'Ganz ohne Limits',
  },
  resources: {
    cards: 'Karten',
    subscriptions: 'Abos',
    plans: 'Ratenkäufe',
    reminders: 'Erinnerungen',
  },
  usage: '{{used}} von {{limit}}',
  unlimited: 'Unbegrenzt',
  current: 'Dein Tarif',
  paidUntil: 'Bezahlt bis {{date}}',
  saving: '{{percent}} sparen',
  choose: '{{name}} wählen',
  loading: 'Preise werden geladen',
  purchased: 'Du hast jetzt {{name}}',
  restore: 'Käufe wiederherstellen',
  restored: '{{name}} ist wiederhergestellt',
  nothingToRestore: 'Kein Kauf zum Wiederherstellen gefunden',
  failures: {
    cancelled: 'Abgebrochen. Dein Tarif bleibt unverändert.',
    pending:
      'Der Store wartet auf die Freigabe. Dein Tarif wechselt, sobald die Zahlung durch ist.',
    unavailable:
      'Der Store ist nicht erreichbar, dein Tarif bleibt. Falls abgebucht wurde, stelle den Kauf später wieder her.',
  },
  noStore: {
    title: 'Upgrades sind gerade nicht verfügbar',
    message: 'Dein Tarif und alle deine Einträge funktionieren weiter.',
  },
  reached: {
    cards: 'Du hast dein Limit für Karten erreicht',
    subscriptions: 'Du hast dein Limit für Abos erreicht',
    plans: 'Du hast dein Limit für Ratenkäufe erreicht',
    reminders: 'Du hast dein Limit für Erinnerungen erreicht',
    message: '{{name}} enthält {{limit}}. Wechsle den Tarif für mehr.',
  },
  notes: {
    limits:
      'Kredite, Kreditlinien und Prämien sind unbegrenzt, Beispiele zählen nie. Endet dein Tarif, wird nichts gelöscht: Die neuesten Einträge über dem Limit sind dann schreibgeschützt.',
    billing:
      'Bezahlte Tarife verlängern sich, bis du sie im Store deines Handys kündigst. Beim Kauf geht der Beleg an den Server von Duemap, aber keine deiner Zahlen.',
  },
};
