import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  lock: {
    name: 'Bloqueo de la app',
    subtitle: 'Se bloquea tras un minuto fuera',
    unavailable: 'Configura un código en este teléfono para usarlo',
    title: 'Duemap está bloqueado',
    message: 'Usa tu cara, tu huella o tu código.',
    unlock: 'Desbloquear',
    prompt: 'Desbloquear Duemap',
    confirmPrompt: 'Confirma que eres tú',
    turnedOff: 'El bloqueo se desactivó porque este teléfono no tiene código.',
  },
  backup: {
    title: 'Exportar y restaurar',
    never: 'Aún no hay copia',
    last: 'Última copia: {{date}}',
    reason:
      'Este teléfono guarda la única copia de tus datos. Guarda una copia en un lugar seguro para no perder nada.',
    create: 'Crear copia',
    progress: 'Preparando la copia',
    note: 'Los archivos exportados no están cifrados y muestran todos los importes, incluso en modo privado.',
    tooLarge:
      'La copia superaría {{megabytes}} MB. Exporta los movimientos antiguos como hoja de cálculo y elimínalos primero.',
  },
  csv: {
    title: 'Exportar movimientos',
    subtitle: 'Un archivo CSV para hojas de cálculo',
    progress: 'Preparando el archivo…',
    empty: 'Aún no hay movimientos que exportar.',
    columns: {
      description: 'Descripción',
      category: 'Categoría',
      account: 'Cuenta',
      toAccount: 'Transferencia a',
    },
  },
  restore: {
    title: 'Restaurar una copia',
    subtitle: 'Antes verás qué contiene',
    reading: 'Leyendo el archivo…',
    sheetTitle: 'Copia del {{date}}',
    tables: {
      cards: 'Tarjetas',
      loans: 'Préstamos, líneas y plazos',
      subscriptions: 'Suscripciones',
      transactions: 'Movimientos',
      budgets: 'Presupuestos',
    },
    warning: 'Al restaurar se reemplaza todo lo que Duemap guarda en este teléfono.',
    confirm: 'Reemplazar y restaurar',
    progress: 'Restaurando',
    done: 'Copia restaurada',
    errors: {
      foreign: 'Este archivo no es una copia de Duemap. Busca uno llamado duemap-backup.',
      damaged: 'Esta copia está dañada o se editó, así que no se cambió nada. Prueba con otra.',
      newer: 'Esta copia es de una versión más reciente de Duemap. Actualiza la app y restáurala.',
      oversized: 'Este archivo supera {{megabytes}} MB: demasiado para ser una copia de Duemap.',
      preferences: 'Se restauraron tus datos, pero no el idioma, la región ni la moneda.',
    },
  },
  deletion: {
    title: 'Eliminar todos los datos',
    question: '¿Eliminar todo?',
    message:
      'Se eliminan tus datos, ajustes y recordatorios de este teléfono, y tu cuenta de nuestro servidor. No se puede deshacer. Las copias exportadas se conservan.',
    confirm: 'Eliminar todo',
    pending:
      'Tu cuenta, recordatorios por correo y alertas de precio siguen en nuestro servidor. Se eliminarán en cuanto Duemap tenga conexión.',
  },
  recovery: {
    database: {
      title: 'No se pudieron abrir tus datos',
      message:
        'No se ha eliminado nada. Libera espacio, actualiza Duemap y reintenta. Exporta el archivo antes de restaurar una copia.',
    },
    settings: {
      title: 'No se pudieron leer tus ajustes',
      message:
        'Tus datos no se ven afectados. Al restablecer, elegirás de nuevo idioma, región y moneda.',
    },
    export: 'Exportar el archivo de datos',
    resetSettings: 'Restablecer ajustes',
  },
  page: {
    title: 'Dónde va cada dato',
    device: {
      title: 'Solo en este teléfono',
      text: 'Tus tarjetas, préstamos, suscripciones, puntos, cuentas, movimientos, presupuestos, metas y productos propios. Duemap no tiene acceso bancario, anuncios ni analítica, y excluye estos datos de la copia en la nube del teléfono.',
    },
    outgoing: 'Qué sale del teléfono',
    feed: {
      title: 'Ofertas y tipos de cambio',
      text: 'Tu región, para cargar sus promociones. El servidor ve tu dirección IP y las imágenes se cargan desde las tiendas.',
    },
    email: {
      title: 'Recordatorios por correo, si inicias sesión',
      text: 'Tu dirección, idioma y región, y el tipo, las fechas y el importe de cada recordatorio. Nunca nombres. En modo privado, sin importes.',
    },
    alerts: {
      title: 'Alertas de precio, si las activas',
      text: 'Los productos y precios objetivo que sigues, tu idioma, tu región y el token de notificaciones del teléfono.',
    },
    plan: {
      title: 'Pro o Max, si lo compras',
      text: 'El recibo de la tienda, tu plan y su fecha de fin.',
    },
    exports: {
      title: 'Los archivos que exportas',
      text: 'Solo van adonde los envíes. Duemap borra su copia temporal al salir de la app.',
    },
    note: '«Eliminar todos los datos», en Más, borra todo del teléfono y del servidor.',
  },
};
