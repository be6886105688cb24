import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  sections: {
    privacy: 'Privacidad',
    preferences: 'Preferencias',
    data: 'Tus datos',
  },
  language: 'Idioma',
  homeCurrency: 'Moneda principal',
  region: 'Región',
  preferencesNote:
    'Los totales usan tu moneda principal; cada importe conserva la suya. La región define los festivos, el formato de fecha y las promociones.',
  appearance: {
    title: 'Apariencia',
    dark: 'Oscuro',
    light: 'Claro',
    system: 'Sistema',
  },
  privacyMode: {
    title: 'Modo privado',
    subtitle: 'Oculta todos los importes, también en notificaciones',
  },
  plans: 'Planes',
  reminders: 'Recordatorios',
  email: {
    title: 'Recordatorios por correo',
    signedOut: 'Inicia sesión para recibirlos',
  },
  tryDemo: 'Probar la demo',
  demoStarted: 'Datos de ejemplo añadidos',
  rates: {
    title: 'Tipos de cambio',
    note: 'Los tipos se usan en los totales y en los pagos desde una cuenta en otra moneda. Vale el más reciente, sea tuyo o de Duemap.',
    missing: 'Aún sin tipo',
    manual: 'Introducido por ti · {{date}}',
    feed: 'Tipo de Duemap · {{date}}',
    field: '1 {{currency}} equivale a',
    invalid: 'Escribe un tipo mayor que cero, por ejemplo 1,08',
    remove: 'Quitar mi tipo',
    equation: '1 {{currency}} = {{rate}} {{homeCurrency}}',
  },
  about: {
    title: 'Acerca de Duemap',
    version: 'Versión {{version}}',
    licenses: 'Licencias de código abierto',
    holidayCredit: 'Los festivos se han adaptado del proyecto date-holidays, bajo CC BY-SA 4.0.',
  },
};
