import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  names: {
    free: 'Gratis',
    pro: 'Pro',
    max: 'Max',
  },
  title: 'Planes',
  term: 'Periodo de facturación',
  terms: {
    monthly: 'Mensual',
    annual: 'Anual',
  },
  perTerm: {
    monthly: 'al mes',
    annual: 'al año',
  },
  taglines: {
    free: 'Todas las funciones, para pocas tarjetas',
    pro: 'Espacio para toda la casa',
    max: 'Sin ningún límite',
  },
  resources: {
    cards: 'Tarjetas',
    subscriptions: 'Suscripciones',
    plans: 'Pagos a plazos',
    reminders: 'Recordatorios',
  },
  usage: '{{used}} de {{limit}}',
  unlimited: 'Sin límite',
  current: 'Tu plan',
  paidUntil: 'Pagado hasta el {{date}}',
  saving: 'Ahorra un {{percent}}',
  choose: 'Elegir {{name}}',
  loading: 'Cargando precios',
  purchased: 'Ya tienes {{name}}',
  restore: 'Restaurar compras',
  restored: '{{name}} restaurado',
  nothingToRestore: 'No hay compras que restaurar',
  failures: {
    cancelled: 'Cancelado. Tu plan no ha cambiado.',
    pending: 'La tienda espera la aprobación. Tu plan cambiará al completarse el pago.',
    unavailable:
      'No se puede acceder a la tienda y tu plan no cambia. Si se te cobró, restaura la compra más tarde.',
  },
  noStore: {
    title: 'Las mejoras no están disponibles ahora',
    message: 'Tu plan y todo lo que has añadido siguen funcionando.',
  },
  reached: {
    cards: 'Has llegado al límite de tarjetas',
    subscriptions: 'Has llegado al límite de suscripciones',
    plans: 'Has llegado al límite de pagos a plazos',
    reminders: 'Has llegado al límite de recordatorios',
    message: 'El plan {{name}} incluye {{limit}}. Mejóralo para añadir más.',
  },
  notes: {
    limits:
      'Préstamos, líneas de crédito y puntos no tienen límite, y los ejemplos no cuentan. Si tu plan termina, no se borra nada: los elementos más recientes que superen el límite quedan en solo lectura.',
    billing:
      'Los planes Pro y Max se renuevan hasta que los canceles en la tienda de tu teléfono. Una compra envía su recibo al servidor de Duemap, pero ninguna de tus cifras.',
  },
};
