import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  segments: {
    cards: 'Tarjetas',
    installment: 'Préstamos',
    line: 'Líneas',
    plan: 'A plazos',
    subscriptions: 'Suscripciones',
    rewards: 'Puntos',
  },
  add: {
    cards: 'Añadir tarjeta',
    installment: 'Añadir préstamo',
    line: 'Añadir línea de crédito',
    plan: 'Añadir pago a plazos',
    subscriptions: 'Añadir suscripción',
    rewards: 'Añadir programa de puntos',
  },
  tools: {
    WhichCard: 'Qué tarjeta',
    Simulator: 'Simulador',
    PayoffPlan: 'Amortizar',
  },
  totals: {
    owed: 'Deuda total',
    available: 'Disponible',
    monthly: 'Al mes',
    yearly: 'Al año',
    points: 'Total de puntos',
    expiring: 'Caducan en 90 días',
  },
  finished: 'Terminados',
  empty: {
    installment: {
      title: 'Aún no hay préstamos',
      message:
        'Añade un préstamo de coche, una hipoteca o uno personal para ver cada cuota y cuándo termina.',
      action: 'Añadir un préstamo',
    },
    line: {
      title: 'Aún no hay líneas de crédito',
      message: 'Sigue lo que has dispuesto, lo que queda disponible y la próxima cuota.',
      action: 'Añadir una línea',
    },
    plan: {
      title: 'Aún no hay pagos a plazos',
      message: '¿Compraste algo a plazos? Para 4 pagos bastan el nombre y el precio.',
      action: 'Añadir una compra',
    },
    subscriptions: {
      title: 'Aún no hay suscripciones',
      message: 'Mira cuánto cuestan al mes y recibe un aviso antes de que acabe una prueba gratis.',
      action: 'Añadir una suscripción',
    },
    rewards: {
      title: 'Aún no hay puntos',
      message: 'Guarda aquí tus puntos y millas y úsalos antes de que caduquen.',
      action: 'Añadir un programa',
    },
  },
  shift: {
    label: 'Pasar a día hábil',
    hint: 'Si la fecha cae en fin de semana o festivo',
  },
};
