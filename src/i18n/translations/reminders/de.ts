import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  title: 'Erinnerungen',
  off: 'Aus',
  onTheDay: 'Am Tag',
  daysBefore_one: '{{count}} Tag vorher',
  daysBefore_other: '{{count}} Tage vorher',
  everyDays_one: 'Täglich wiederholt',
  everyDays_other: 'Alle {{count}} Tage wiederholt',
  channels: {
    push: 'Mitteilung',
    email: 'E-Mail',
  },
  errors: {
    offsetRequired: 'Wähle mindestens einen Tag',
    channelRequired: 'Wähle Mitteilung, E-Mail oder beides',
    repeat: 'Gib 1 bis 90 Tage ein oder lass das Feld leer',
    scheduling:
      'Erinnerungen konnten nicht geplant werden. Duemap versucht es beim nächsten Öffnen erneut.',
  },
  form: {
    enabled: 'Erinnere mich',
    hints: {
      card: 'Um {{time}}, bis die Abrechnung bezahlt ist',
      loan: 'Um {{time}}, vor jeder Rate',
      plan: 'Um {{time}}, vor jeder Rate und dem Planende',
      subscription: 'Um {{time}}, vor jeder Abbuchung und dem Testende',
      reward: 'Um {{time}}, bevor die Punkte verfallen',
    },
    demoHint: 'Beispiele senden keine Erinnerungen',
    offsets: 'Tage vorher',
    repeat: 'Intervall (Tage)',
    noRepeat: 'Nie',
    repeatHint: 'Ab der ersten Erinnerung, bis bezahlt oder vorbei.',
    channels: 'Senden als',
    signInHint: 'E-Mails kommen, sobald du dich unter „Mehr“ anmeldest.',
    limitReached:
      'Alle Erinnerungen deines Tarifs sind belegt. Schalte eine aus oder wechsle den Tarif.',
    readOnly:
      'Diese Erinnerung liegt über deinem Tariflimit. Sie meldet sich weiter, sendet aber keine E-Mail und lässt sich nur ausschalten.',
  },
  permission: {
    title: 'Mitteilungen erlauben?',
    reasons: {
      reminders:
        'Duemap meldet sich vor einer Fälligkeit, auch wenn die App geschlossen ist. Du bekommst nur Erinnerungen, die du einschaltest.',
      prices:
        'Duemap meldet sich, wenn ein gemerktes Produkt billiger wird oder deinen Wunschpreis erreicht.',
      budgets: 'Duemap meldet sich, wenn ein Budget fast und wenn es ganz aufgebraucht ist.',
    },
    allow: 'Weiter',
    notNow: 'Jetzt nicht',
    deniedTitle: 'Mitteilungen sind aus',
    denied: {
      reminders: 'Deine Erinnerungen sind gespeichert, werden aber nicht angezeigt.',
      prices: 'Deine Preisalarme sind gespeichert, werden aber nicht angezeigt.',
      budgets: 'Deine Budgets sind gespeichert, ihre Warnungen werden aber nicht angezeigt.',
    },
    openSettings: 'Einstellungen',
    notAsked: 'Erlaube Mitteilungen, damit Erinnerungen hier ankommen.',
    turnOn: 'Erlauben',
  },
  when: {
    today: 'heute',
    tomorrow: 'morgen',
    date: 'am {{date}}',
  },
  events: {
    payment: '{{amount}} {{when}} fällig',
    estimate: 'Etwa {{amount}} {{when}} fällig',
    overdue: '{{amount}} seit {{date}} überfällig',
    renewal: 'Verlängert sich {{when}} für {{amount}}',
    checkStatement: 'Prüfe deine Abrechnung. Sie ist {{when}} fällig',
    planEnd: 'Ratenkauf endet {{when}} mit der letzten Rate von {{amount}}',
    trialEnd: 'Testphase endet {{when}}, danach {{amount}}',
    expiry: '{{points}} Punkte verfallen {{when}}',
    autopay: 'wird abgebucht',
    shifted: 'verschiebt sich auf {{date}}',
    ifUnpaid: 'Falls {{amount}} vom {{date}} noch offen sind',
  },
  notification: {
    groupTitle_one: '{{count}} Erinnerung',
    groupTitle_other: '{{count}} Erinnerungen',
    more: 'und {{number}} mehr',
    refreshTitle: 'Öffne Duemap, damit Erinnerungen weiter kommen',
    refreshText: 'Das ist die letzte geplante Erinnerung. Beim Öffnen plant die App die nächsten.',
    markPaid: 'Als bezahlt markieren',
    pricesChannel: 'Preisalarme',
    budgetsChannel: 'Budgetwarnungen',
  },
  markPaid: {
    done: '{{name}}: {{amount}} bezahlt',
    alreadyPaid: 'Das ist schon bezahlt',
    notPayable: 'Das hat sich seit der Erinnerung geändert, daher wurde nichts erfasst',
  },
  views: {
    upcoming: 'Demnächst',
    items: 'Nach Eintrag',
  },
  email: {
    signedOut: 'Melde dich dafür an',
    stalled: 'Bitte prüfen',
  },
  notSent: 'Kein Versand',
  upcomingNote:
    'Erinnerungen desselben Tages kommen zusammen. Mit der Zahlung entfallen die übrigen dieses Zeitraums.',
  usage: {
    limited: '{{used}} von {{limit}} belegt',
    unlimited: '{{used}} aktiv',
  },
  empty: {
    noItems: {
      title: 'Noch keine Erinnerungen',
      message:
        'Füge eine Karte, einen Kredit oder ein Abo hinzu, und Duemap erinnert dich rechtzeitig.',
      action: 'Zu den Schulden',
    },
    nothingDue: {
      title: 'Nichts steht an',
      message: 'In den nächsten zwölf Monaten wird nichts mit Erinnerung fällig.',
      action: 'Einträge wählen',
    },
  },
};
