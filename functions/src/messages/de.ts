import type { Messages } from './en';

export const de: Messages = {
  priceDrop: {
    title: (product) => `Preis gesunken: ${product}`,
    text: (price, target) => `Jetzt ${price}. Dein Zielpreis: ${target}.`,
  },
  signIn: {
    subject: 'Dein Anmeldecode für Duemap',
    heading: 'Dein Anmeldecode',
    instruction: (minutes) =>
      `Gib diesen Code in Duemap ein. Er gilt einmal und läuft in ${minutes} Minuten ab.`,
    footer:
      'Wenn du diesen Code nicht angefordert hast, ignoriere diese E-Mail. Gib den Code nie weiter.',
  },
  reminder: {
    heading: 'Deine Erinnerungen',
    instruction:
      'Die Details findest du in Duemap. Namen bleiben auf deinem Handy und stehen daher nicht in dieser E-Mail.',
    footer: 'Du erhältst diese E-Mail, weil du E-Mail-Erinnerungen in Duemap aktiviert hast.',
    payments: {
      card: 'Kartenzahlung fällig',
      loan: 'Kreditrate fällig',
      line: 'Rate für Rahmenkredit fällig',
      plan: 'Ratenzahlung fällig',
      subscription: 'Abo verlängert sich',
    },
    events: {
      checkStatement: 'Prüfe deine Kartenabrechnung',
      planEnd: 'Ratenplan endet',
      trialEnd: 'Testphase endet',
      expiry: 'Punkte verfallen',
    },
  },
  unsubscribe: {
    action: 'Abbestellen',
    confirm: {
      heading: 'E-Mail-Erinnerungen beenden?',
      text: 'Mitteilungen auf deinem Handy erhältst du weiterhin.',
    },
    done: {
      heading: 'E-Mail-Erinnerungen sind aus',
      text: 'Melde dich in Duemap erneut an, um sie wieder einzuschalten.',
    },
    invalid: {
      heading: 'Dieser Link funktioniert nicht',
      text: 'Nutze den Link aus deiner letzten Erinnerung oder melde dich in Duemap ab.',
    },
  },
};
