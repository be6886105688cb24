import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  status: {
    active: 'Activa',
    trial: 'Prueba',
    paused: 'En pausa',
  },
  cycles: {
    weekly: 'Semanal',
    monthly: 'Mensual',
    yearly: 'Anual',
  },
  form: {
    newTitle: 'Nueva suscripción',
    editTitle: 'Editar suscripción',
    placeholder: 'Música, gimnasio…',
    trial: 'Prueba gratis',
    trialHint: 'El primer cobro llega el día en que acaba la prueba.',
  },
  cycle: 'Frecuencia',
  nextCharge: 'Próximo cobro',
  trialEnds: 'Fin de prueba',
  billedTo: 'Se cobra en',
  noCard: 'Sin tarjeta',
  billedToHint: 'Aparece en el calendario, pero se paga con el extracto de la tarjeta.',
  pause: 'Pausar',
  resume: 'Reanudar',
  pausedToast: '{{name}} en pausa',
  resumedToast: '{{name}} reanudada',
  pausedNotice:
    'No cuenta en totales, calendario ni avisos. Para detener los cobros, avisa también al proveedor.',
  trialNotice: 'Cancela antes del {{date}} para no pagar {{amount}}.',
  recentCharges: 'Últimos cobros',
  delete: {
    action: 'Eliminar suscripción',
    message: 'Sus cobros pasados también salen del calendario. Para conservarlos, páusala.',
  },
  demo: {
    gym: 'Gimnasio',
    storage: 'Almacenamiento en la nube',
    news: 'Diario digital',
    audiobooks: 'Audiolibros',
  },
  noCharges: 'Aún no hay cobros.',
};
