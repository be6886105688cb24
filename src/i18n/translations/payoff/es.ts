import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Plan de amortización',
  debtFree: 'Sin deudas en',
  months_one: '{{count}} mes',
  months_other: '{{count}} meses',
  sooner: '{{duration}} antes',
  totalInterest: 'Intereses totales',
  interestSaved: 'Ahorro en intereses',
  interest: 'Interés: {{amount}}',
  methods: {
    avalanche: {
      name: 'Avalancha',
      rule: 'Mayor interés primero',
    },
    snowball: {
      name: 'Bola de nieve',
      rule: 'Menor saldo primero',
    },
    minimums: {
      name: 'Solo mínimos',
      rule: 'Sin extra',
    },
  },
  extra: {
    label: 'Extra al mes',
    slider: 'Ajustar el importe extra',
    total: '{{total}} al mes con tus {{minimums}} de mínimos',
    unused: 'No se usa: solo pagas {{minimums}} de mínimos',
  },
  never: {
    title: 'Sin final a la vista',
    short: 'Nunca',
    message: 'Estos pagos no superan a los intereses ni en 100 años.',
    extra: '«{{method}}» necesita al menos {{amount}} extra al mes.',
    rollover: '«{{method}}» lo logra sin extra, reasignando las cuotas liberadas.',
  },
  choice: {
    save: 'Seguir este plan',
    saved: 'Inicio ya muestra tu fecha sin deudas',
    clear: 'Dejar de seguir este plan',
    cleared: 'Plan quitado de Inicio',
  },
  chart: {
    title: 'Lo que debes',
    plan: 'Este plan',
    summary: 'Tu deuda baja de {{amount}} hoy a cero en {{month}}',
  },
  order: {
    title: 'Orden de pago',
    footnote: 'Cada deuda con el mes de su último pago.',
  },
  monthly: {
    title: 'Mes a mes',
    ends: 'Se liquida: {{names}}',
    last: 'Último pago',
    minimum: 'Mínimo',
    withExtra: 'Mínimo + {{amount}}',
    summary: '{{interest}} de intereses este mes, y después quedan {{balance}}.',
  },
  excluded: {
    title: 'Fuera del plan',
    badge: '{{number}} fuera del plan',
    noInterestRate: 'Falta el interés',
    noExchangeRate: 'Falta el cambio de {{currency}}',
    footnote:
      'Aún las debes. Añade el dato que falta para incluirlas; escribe 0 si no tienen intereses.',
  },
  empty: {
    noDebts: {
      title: 'Nada que pagar',
      message:
        'Aquí verás tarjetas, préstamos, líneas y plazos con saldo, y la forma más rápida de liquidarlos.',
    },
    incomplete: {
      title: 'Falta un dato',
      message: 'El plan necesita saber cuánto cuesta cada deuda.',
    },
    action: 'Añadir un préstamo',
  },
  assumptions: {
    title: 'Supuestos',
    start:
      'El plan empieza el mes que viene con los saldos de hoy, sin gastos nuevos ni comisiones.',
    interest:
      'Cada mes suma una doceava parte del interés anual a cada saldo, incluso en tarjetas que pagas enteras. Los tipos y los cambios siguen como hoy.',
    minimums:
      'Los mínimos se mantienen como hoy. Las cuotas semanales y quincenales cuentan por su media mensual.',
    rollover:
      'Con Avalancha y Bola de nieve, la cuota de una deuda liquidada pasa a la siguiente, y tu total mensual no cambia.',
  },
  home: {
    title: 'Sin deudas en {{month}}',
    never: 'Tu plan de amortización ya no termina',
    extra: '{{amount}} extra al mes',
    without: 'Sin {{names}}',
  },
  months_many: '{{count}} meses',
};
