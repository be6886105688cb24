import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Presupuestos',
  emptyTitle: 'Aún no hay presupuestos',
  emptyMessage: 'Elige una categoría o empieza con tus últimos tres meses.',
  unbudgeted: 'Sin presupuesto',
  saved: 'Presupuesto guardado',
  removed: 'Presupuesto eliminado',
  daysLeft_one: 'Queda {{count}} día',
  daysLeft_other: 'Quedan {{count}} días',
  summary: {
    left: 'Disponible en {{month}}',
    over: 'Exceso en {{month}}',
    spent: 'Gastado',
    budgeted: 'Límite',
  },
  row: {
    spent: '{{spent}} de {{limit}}',
    left: 'Quedan {{amount}}',
    over: '{{amount}} de más',
    perDay: '{{amount}} al día',
    spentThisMonth: '{{amount}} este mes',
  },
  form: {
    limit: 'Límite mensual',
    alertAt: 'Avisar al',
    alertHint: 'Recibes un aviso en este umbral y otro en el límite.',
    alertInvalid: 'Escribe un número entero del 1 al 100',
    useSuggestion: 'Usar {{amount}}',
    showTransactions: 'Ver movimientos',
    remove: 'Quitar presupuesto',
  },
  suggest: {
    action: 'Sugerir',
    title: 'Presupuestos sugeridos',
    explanation: 'Tu media de los últimos tres meses completos, redondeada al alza.',
    mean: 'Media {{amount}}',
    replaces: 'Sustituye a {{amount}}',
    apply: 'Aplicar',
    emptyTitle: 'Aún falta historial',
    emptyMessage: 'Hacen falta tres meses completos de gastos con categoría.',
    import: 'Importar un extracto',
  },
  alert: {
    threshold: '{{category}}: cerca del límite',
    limit: '{{category}}: presupuesto agotado',
    text: 'Has gastado {{spent}} de {{limit}} este mes.',
  },
  daysLeft_many: 'Quedan {{count}} días',
  paceHint: 'La marca es hoy. Si la barra la supera, gastas demasiado rápido.',
};
