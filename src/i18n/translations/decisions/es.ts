import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  daysToPay_one: '{{count}} día para pagar',
  daysToPay_other: '{{count}} días para pagar',
  whichCard: {
    title: 'Qué tarjeta',
    category: 'Categoría',
    noCards: 'Añade tus tarjetas para ver cuál conviene más en cada compra.',
    noAmount: {
      title: '¿Cuánto cuesta?',
      message: 'Escribe un importe mayor que cero y tus tarjetas se ordenarán al momento.',
    },
    noneFits: {
      title: 'Ninguna tarjeta sirve',
      message: 'Abajo tienes el motivo de cada una.',
    },
    best: 'Mejor',
    rank: 'N.º {{rank}}',
    cashBack: '{{percent}} de reembolso: {{amount}}',
    savedOffer: 'Oferta guardada · {{merchant}}',
    record: 'Anotar {{amount}}',
    recordOn: 'Anotar {{amount}} en {{name}}',
    recorded: '{{amount}} anotados en {{name}}',
    excluded: 'Descartadas',
    method:
      'El orden pondera el plazo de pago (40 %), el uso tras la compra (40 %) y el crédito disponible (20 %). Los reembolsos y las ofertas no lo cambian.',
  },
  reasons: {
    onlyOption: 'La única que sirve',
    longestTime: 'El plazo más largo',
    lowestUtilization: 'El uso más bajo',
    mostCredit: 'Más crédito disponible',
    balanced: 'Mejor equilibrio de plazo y margen',
    dueSooner: 'Vence antes',
    higherUtilization: 'Uso más alto',
    lessCredit: 'Menos crédito disponible',
    tied: 'Igual de buena',
  },
  interestRisks: {
    overdue: 'Vencida: esta compra generaría intereses',
    carrying: 'Tiene saldo aplazado: esta compra generaría intereses',
    minimumOnly: 'Genera intereses si no pagas el resto del extracto',
  },
  exclusions: {
    insufficientCredit: 'Solo {{amount}} disponibles',
    missingRate: 'Falta el tipo de cambio',
  },
  bestCard: {
    title: 'Mejor tarjeta: {{name}}',
    timing: '{{days}} · el {{date}}',
    offer: 'Oferta: {{percent}} de reembolso',
    interest: 'Generaría intereses',
    noCards: {
      title: 'Encuentra tu mejor tarjeta',
      message: 'Añade una tarjeta para ver cuándo saldría el dinero',
    },
    noneFits: {
      title: 'Ninguna tarjeta para este precio',
      message: 'Ver por qué',
    },
  },
  simulator: {
    title: 'Simulador',
    noCards: 'Añade una tarjeta para probar gastos y pagos antes de hacerlos.',
    balanceOn: 'Saldo el {{date}}',
    baselineOnly: 'Si pagas solo el mínimo',
    same: 'Igual que pagando solo el mínimo',
    lower: '{{amount}} menos que pagando solo el mínimo',
    higher: '{{amount}} más que pagando solo el mínimo',
    chartSummary: 'Saldo en tres meses: {{amount}} el {{date}}. {{comparison}}.',
    plan: 'Tu plan',
    minimumOnly: 'Solo el mínimo',
    totalInterest: 'Intereses, 3 meses',
    interest: 'Interés: {{amount}}',
    interestUnknown: 'Intereses desconocidos',
    noApr:
      '{{names}}: intereses desconocidos, no se incluyen. Añade la TAE a la tarjeta para contarlos.',
    overLimit: 'Supera su límite en {{amount}} antes del {{date}}',
    underpaid:
      'Pagar {{payment}} no supera {{interest}} de intereses al mes, así que el saldo no baja',
    kinds: {
      spend: 'Gasto',
      payment: 'Pago',
    },
    add: {
      spend: 'Añadir gasto',
      payment: 'Añadir pago',
    },
    card: 'Tarjeta',
    when: 'Cuándo',
    everyMonth: 'Cada mes',
    inMonth: 'Mes {{number}}, hasta el {{date}}',
    byMonth: 'Mes a mes',
    byCard: 'Cada tarjeta el {{date}}',
    assumptions:
      'Cada mes suma intereses (saldo × TAE ÷ 12) y tus gastos, y resta tus pagos o el mínimo, lo que sea mayor. Aquí no se guarda nada.',
    allCards: 'Todas las tarjetas',
  },
  daysToPay_many: '{{count}} días para pagar',
};
