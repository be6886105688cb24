import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  status: {
    active: 'Aktiv',
    trial: 'Test',
    paused: 'Pausiert',
  },
  cycles: {
    weekly: 'Wöchentlich',
    monthly: 'Monatlich',
    yearly: 'Jährlich',
  },
  form: {
    newTitle: 'Neues Abo',
    editTitle: 'Abo bearbeiten',
    placeholder: 'Musik, Fitness …',
    trial: 'Kostenlose Testphase',
    trialHint: 'Am Ende der Testphase wird erstmals abgebucht.',
  },
  cycle: 'Rhythmus',
  nextCharge: 'Abbuchung',
  trialEnds: 'Testende',
  billedTo: 'Karte',
  noCard: 'Keine Karte',
  billedToHint: 'Steht im Kalender, wird aber mit der Kartenabrechnung bezahlt.',
  pause: 'Pausieren',
  resume: 'Fortsetzen',
  pausedToast: '{{name}} pausiert',
  resumedToast: '{{name}} fortgesetzt',
  pausedNotice:
    'Fehlt in Summen, Kalender und Erinnerungen. Die Abbuchungen stoppt nur der Anbieter.',
  trialNotice: 'Kündige vor dem {{date}}, sonst zahlst du {{amount}}.',
  recentCharges: 'Letzte Abbuchungen',
  delete: {
    action: 'Abo löschen',
    message:
      'Auch frühere Abbuchungen verschwinden aus dem Kalender. Pausiere es, um sie zu behalten.',
  },
  demo: {
    gym: 'Fitnessstudio',
    storage: 'Cloud-Speicher',
    news: 'Tageszeitung',
    audiobooks: 'Hörbücher',
  },
  noCharges: 'Bisher wurde nichts abgebucht.',
};
