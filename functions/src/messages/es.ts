import type { Messages } from './en';

export const es: Messages = {
  priceDrop: {
    title: (product) => `Bajada de precio: ${product}`,
    text: (price, target) => `Ahora ${price}. Tu precio objetivo: ${target}.`,
  },
  signIn: {
    subject: 'Tu código de acceso a Duemap',
    heading: 'Tu código de acceso',
    instruction: (minutes) =>
      `Introduce este código en Duemap. Es de un solo uso y caduca en ${minutes} minutos.`,
    footer: 'Si no has pedido este código, ignora este correo. No lo compartas con nadie.',
  },
  reminder: {
    heading: 'Tus recordatorios',
    instruction:
      'Abre Duemap para ver los detalles. Los nombres se quedan en tu teléfono, por eso no aparecen en este correo.',
    footer: 'Recibes este correo porque activaste los recordatorios por correo en Duemap.',
    payments: {
      card: 'Pago de tarjeta',
      loan: 'Cuota de préstamo',
      line: 'Pago de línea de crédito',
      plan: 'Cuota de pago a plazos',
      subscription: 'Renovación de suscripción',
    },
    events: {
      checkStatement: 'Revisa el extracto de tu tarjeta',
      planEnd: 'Fin del plan de pagos',
      trialEnd: 'Fin de la prueba gratuita',
      expiry: 'Caducidad de puntos',
    },
  },
  unsubscribe: {
    action: 'Darse de baja',
    confirm: {
      heading: '¿Desactivar los recordatorios por correo?',
      text: 'Seguirás recibiendo notificaciones en tu teléfono.',
    },
    done: {
      heading: 'Los recordatorios por correo están desactivados',
      text: 'Para reactivarlos, vuelve a iniciar sesión en Duemap.',
    },
    invalid: {
      heading: 'Este enlace no funciona',
      text: 'Usa el enlace de tu último recordatorio o cierra sesión en Duemap.',
    },
  },
};
