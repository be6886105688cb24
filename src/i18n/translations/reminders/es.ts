import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Recordatorios',
  off: 'Desactivados',
  onTheDay: 'Ese día',
  daysBefore_one: '{{count}} día antes',
  daysBefore_other: '{{count}} días antes',
  everyDays_one: 'Se repite a diario',
  everyDays_other: 'Se repite cada {{count}} días',
  channels: {
    push: 'Notificación',
    email: 'Correo',
  },
  errors: {
    offsetRequired: 'Elige al menos un día',
    channelRequired: 'Elige notificación, correo o ambos',
    repeat: 'Escribe de 1 a 90 días o déjalo vacío',
    scheduling: 'No se pudieron programar los recordatorios. Duemap lo reintentará al abrirse.',
  },
  form: {
    enabled: 'Recordármelo',
    hints: {
      card: 'A las {{time}}, hasta pagar el extracto',
      loan: 'A las {{time}}, antes de cada cuota',
      plan: 'A las {{time}}, antes de cada cuota y del fin del plan',
      subscription: 'A las {{time}}, antes de cada cobro o del fin de la prueba',
      reward: 'A las {{time}}, antes de que caduquen los puntos',
    },
    demoHint: 'Los ejemplos no envían recordatorios',
    offsets: 'Días antes',
    repeat: 'Repetir cada (días)',
    noRepeat: 'Nunca',
    repeatHint: 'Desde el primer aviso, hasta que se pague o termine.',
    channels: 'Enviar por',
    signInHint: 'Los correos empiezan al iniciar sesión en Más.',
    limitReached: 'Ya usas todos los recordatorios de tu plan. Desactiva uno o mejóralo.',
    readOnly:
      'Este recordatorio supera el límite de tu plan. Sigue avisando, pero sin correo, y solo se puede desactivar.',
  },
  permission: {
    title: '¿Permitir notificaciones?',
    reasons: {
      reminders:
        'Duemap te avisa antes de un vencimiento, incluso con la app cerrada. Solo recibes los recordatorios que actives.',
      prices: 'Duemap te avisa cuando un producto que sigues baja o llega a tu precio objetivo.',
      budgets: 'Duemap te avisa cuando un presupuesto está por agotarse y cuando se agota.',
    },
    allow: 'Continuar',
    notNow: 'Ahora no',
    deniedTitle: 'Notificaciones desactivadas',
    denied: {
      reminders: 'Tus recordatorios están guardados, pero no se mostrarán.',
      prices: 'Tus alertas de precio están guardadas, pero no se mostrarán.',
      budgets: 'Tus presupuestos están guardados, pero sus avisos no se mostrarán.',
    },
    openSettings: 'Ajustes',
    notAsked: 'Permite las notificaciones para recibir recordatorios en este teléfono.',
    turnOn: 'Permitir',
  },
  daysBefore_many: '{{count}} días antes',
  everyDays_many: 'Se repite cada {{count}} días',
  when: {
    today: 'hoy',
    tomorrow: 'mañana',
    date: 'el {{date}}',
  },
  events: {
    payment: '{{amount}} vence {{when}}',
    estimate: 'Unos {{amount}} vencen {{when}}',
    overdue: '{{amount}} vencido desde el {{date}}',
    renewal: 'Se renueva {{when}} por {{amount}}',
    checkStatement: 'Revisa tu extracto. Vence {{when}}',
    planEnd: 'El plan termina {{when}} con una última cuota de {{amount}}',
    trialEnd: 'La prueba gratis termina {{when}}; luego, {{amount}}',
    expiry: '{{points}} puntos caducan {{when}}',
    autopay: 'pago domiciliado',
    shifted: 'pasa al {{date}}',
    ifUnpaid: 'Si siguen sin pagarse los {{amount}} del {{date}}',
  },
  notification: {
    groupTitle_one: '{{count}} recordatorio',
    groupTitle_other: '{{count}} recordatorios',
    more: 'y {{number}} más',
    refreshTitle: 'Abre Duemap para seguir recibiendo recordatorios',
    refreshText:
      'Este es el último recordatorio programado. Al abrir la app se programan los siguientes.',
    markPaid: 'Marcar como pagado',
    pricesChannel: 'Alertas de precio',
    budgetsChannel: 'Avisos de presupuesto',
    groupTitle_many: '{{count}} recordatorios',
  },
  markPaid: {
    done: '{{name}}: {{amount}} pagado',
    alreadyPaid: 'Esto ya está pagado',
    notPayable: 'Ha cambiado desde el recordatorio, así que no se registró nada',
  },
  views: {
    upcoming: 'Próximos',
    items: 'Por elemento',
  },
  email: {
    signedOut: 'Inicia sesión para recibirlos también por correo',
    stalled: 'Requiere tu atención',
  },
  notSent: 'No se envía',
  upcomingNote:
    'Los recordatorios del mismo día llegan juntos. Al pagar se cancelan los demás de ese ciclo.',
  usage: {
    limited: '{{used}} de {{limit}} en uso',
    unlimited: '{{used}} en uso',
  },
  empty: {
    noItems: {
      title: 'Aún no hay recordatorios',
      message:
        'Añade una tarjeta, préstamo o suscripción y Duemap te avisará antes del vencimiento.',
      action: 'Ir a Deudas',
    },
    nothingDue: {
      title: 'Nada próximo',
      message: 'Nada con recordatorio vence en los próximos doce meses.',
      action: 'Elegir elementos',
    },
  },
};
