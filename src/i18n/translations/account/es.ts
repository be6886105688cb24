import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Recordatorios por correo',
  address: {
    heading: 'Recordatorios en tu correo',
    message:
      'Inicia sesión con un código de 6 dígitos, sin contraseña. Todo lo demás funciona sin cuenta.',
    label: 'Correo',
    placeholder: 'nombre@example.com',
    send: 'Enviar código',
  },
  disclosure: {
    sentTitle: 'Qué sale de este teléfono',
    sent: 'Tu dirección, idioma y región. De cada recordatorio por correo: el tipo de elemento, sus fechas y el importe. El modo privado omite el importe.',
    keptTitle: 'Qué se queda aquí',
    kept: 'Nombres, saldos, límites, números de tarjeta y todos los movimientos.',
  },
  code: {
    heading: 'Revisa tu correo',
    message: 'Escribe el código enviado a {{email}}. Es válido {{minutes}} minutos.',
    label: 'Código de 6 dígitos',
    verify: 'Iniciar sesión',
    resend: 'Enviar otro código',
    resent: 'Hay un código nuevo en camino',
    changeAddress: 'Cambiar dirección',
  },
  errors: {
    address: 'Escribe una dirección como nombre@example.com',
    wrongCode: 'El código no es correcto. Revisa el último correo e inténtalo de nuevo.',
    expiredCode: 'El código caducó o se probó demasiadas veces. Pide uno nuevo.',
    rateLimited: 'Demasiados intentos. Vuelve a probar en una hora.',
    unreachable:
      'No se puede acceder al servidor. Revisa la conexión e inténtalo de nuevo. El resto de la app funciona.',
    refused:
      'El inicio de sesión no funciona ahora. Inténtalo más tarde. El resto de la app funciona.',
  },
  signedInAs: 'Sesión iniciada como',
  chooseItems: 'Elegir qué elementos envían correo',
  status: {
    pending: 'Los correos pueden estar desactualizados hasta que se envíen tus cambios.',
    unsubscribed:
      'Te diste de baja y no se envían correos. Confirma un código nuevo para reanudarlos.',
    resubscribe: 'Enviar código',
    withoutEmail: 'Recordatorios aún sin correo: {{number}}',
    addEmail: 'Activar todos',
  },
  planNotice: 'Tu plan Pro o Max también sale de este teléfono; «Restaurar compras» lo recupera.',
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Los correos se detienen y tus recordatorios se quitan del servidor. Las notificaciones y todo lo de este teléfono se quedan.',
    done: 'Sesión cerrada. No se enviarán más correos.',
    failed:
      'No se puede acceder al servidor para detener los correos; la sesión sigue abierta. Inténtalo con conexión.',
  },
  deleteAccount: {
    label: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message:
      'Tu dirección, recordatorios por correo y alertas de precio se borran del servidor para siempre. Todo lo de este teléfono se queda. Esto no cancela una suscripción de la tienda.',
    done: 'Tu cuenta se ha eliminado',
    failed: 'No se puede acceder al servidor y tu cuenta no se eliminó. Inténtalo con conexión.',
  },
};
