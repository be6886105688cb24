import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  status: {
    active: 'Activo',
    expiring: 'Caduca',
    expired: 'Caducado',
  },
  until: 'Hasta el {{date}}',
  noExpiry: 'No caduca',
  program: 'Programa',
  points: 'Puntos o millas',
  expiryDate: 'Caducidad',
  form: {
    newTitle: 'Nuevo programa de puntos',
    editTitle: 'Editar programa',
    placeholder: 'Aerolínea, hotel…',
    expiryHint: 'Añade una fecha para recibir un aviso antes de que caduquen.',
  },
  errors: {
    points: 'Escribe un número entero menor de mil millones',
  },
  expiringNotice: 'Úsalos hasta el {{date}} o pregunta si una nueva operación los prolonga.',
  expiredNotice: 'Estos puntos no cuentan en el total. Cambia la fecha si se han prolongado.',
  update: 'Actualizar puntos',
  delete: {
    action: 'Eliminar programa',
    message: 'Duemap borra estos puntos y su aviso. Tu cuenta en el programa no cambia.',
  },
  expires: 'Caduca',
};
