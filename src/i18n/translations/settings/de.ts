import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  sections: {
    privacy: 'Privatsphäre',
    preferences: 'Einstellungen',
    data: 'Deine Daten',
  },
  language: 'Sprache',
  homeCurrency: 'Hauptwährung',
  region: 'Region',
  preferencesNote:
    'Summen nutzen deine Hauptwährung, Beträge behalten ihre eigene. Die Region bestimmt Feiertage, Datumsformat und Angebote.',
  appearance: {
    title: 'Darstellung',
    dark: 'Dunkel',
    light: 'Hell',
    system: 'System',
  },
  privacyMode: {
    title: 'Privatmodus',
    subtitle: 'Verbirgt alle Beträge, auch in Mitteilungen',
  },
  plans: 'Tarife',
  reminders: 'Erinnerungen',
  email: {
    title: 'E-Mail-Erinnerungen',
    signedOut: 'Anmeldung nötig',
  },
  tryDemo: 'Demo ausprobieren',
  demoStarted: 'Beispieldaten hinzugefügt',
  rates: {
    title: 'Wechselkurse',
    note: 'Kurse gelten für Summen und für Zahlungen von einem Konto in anderer Währung. Es zählt der neueste, ob von dir oder von Duemap.',
    missing: 'Noch kein Kurs',
    manual: 'Von dir · {{date}}',
    feed: 'Duemap-Kurs · {{date}}',
    field: '1 {{currency}} entspricht',
    invalid: 'Kurs über null eingeben, z. B. 1,08',
    remove: 'Meinen Kurs entfernen',
    equation: '1 {{currency}} = {{rate}} {{homeCurrency}}',
  },
  about: {
    title: 'Über Duemap',
    version: 'Version {{version}}',
    licenses: 'Open-Source-Lizenzen',
    holidayCredit: 'Die Feiertage stammen angepasst aus dem Projekt date-holidays (CC BY-SA 4.0).',
  },
};
