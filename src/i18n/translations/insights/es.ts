import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Análisis',
  health: {
    title: 'Salud',
    summary: 'Salud financiera: {{score}} de 100',
    noScore: 'Aún no hay puntuación de salud financiera',
    noData: 'Sin datos',
    empty: 'Añade una tarjeta, un préstamo o un ingreso de este mes para ver tu puntuación.',
    rescaled: '{{earned}} de los {{available}} puntos con datos, sobre 100.',
    factors: {
      creditUse: 'Uso del crédito',
      onTime: 'Puntualidad',
      saving: 'Ahorro',
      nothingOverdue: 'Nada vencido',
    },
  },
  advice: {
    title: 'Cómo mejorarla',
    gain: '+{{points}}',
    clearOverdue: {
      title: 'Paga lo vencido',
      detail_one: '{{count}} pago vencido',
      detail_other: '{{count}} pagos vencidos',
      detail_many: '{{count}} pagos vencidos',
    },
    lowerUtilization: {
      title: 'Usa menos tus límites',
      detail: 'Paga {{amount}} para bajar del 30 %',
    },
    payOffCards: {
      title: 'Salda tus tarjetas',
      detail: 'Quedan {{amount}} por pagar',
    },
    saveMore: {
      title: 'Ahorra el 20 % de tus ingresos',
      detail: 'Faltan {{amount}} este mes',
    },
    payOnTime: {
      title: 'Paga a tiempo',
      detail_one: '{{count}} retraso en 6 meses',
      detail_other: '{{count}} retrasos en 6 meses',
      detail_many: '{{count}} retrasos en 6 meses',
    },
    showLess: 'Ver menos',
  },
  spending: {
    title: 'Gastos',
    other: 'Otros',
    summary: 'Gastos de {{total}}: {{shares}}',
    empty: 'No hay gastos en este mes.',
    import: 'Importar un extracto',
  },
  cashFlow: {
    title: 'Flujo de caja',
    income: 'Ingresos',
    expense: 'Gastos',
    monthSummary: '{{month}}: ingresos {{income}}, gastos {{expense}}.',
    empty: 'Registra ingresos y gastos para compararlos mes a mes.',
  },
  netWorth: {
    title: 'Patrimonio neto',
    summary: 'Patrimonio neto: {{amount}}.',
    assets: 'Tienes',
    debts: 'Debes',
    empty: 'Añade una cuenta, una tarjeta o un préstamo para seguir tu patrimonio.',
    firstMonth: 'Es tu primer mes. La gráfica aparecerá el mes que viene.',
    otherCurrency: 'Los meses registrados en {{currency}} aparecen cuando es tu moneda principal.',
    change_one: '{{amount}} en {{count}} mes',
    change_other: '{{amount}} en {{count}} meses',
    change_many: '{{amount}} en {{count}} meses',
  },
  savings: {
    title: 'Tasa de ahorro en {{month}}',
    target: 'Meta: {{percent}}',
    saved: 'Te quedan {{amount}} de {{income}}.',
    overspent: 'Gastaste {{amount}} más que tus ingresos de {{income}}.',
    noIncome: 'No hay ingresos registrados en este mes.',
  },
  goals: {
    title: 'Metas de ahorro',
    seeAll: 'Ver todas',
    add: 'Crear una meta',
    addHint: 'Descubre cuánto apartar cada mes',
  },
};
