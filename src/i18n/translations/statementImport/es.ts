import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  refusals: {
    tooLarge: 'El archivo supera los 5 MB. Exporta un periodo más corto e impórtalo por partes.',
    tooManyRows:
      'El archivo tiene más de 5000 filas. Exporta un periodo más corto e impórtalo por partes.',
    pdf: 'Es un PDF. Descarga el extracto de tu banco en CSV, OFX, QFX o QIF.',
    workbook:
      'Es un libro de cálculo o un ZIP. Ábrelo, guarda la hoja como CSV y elige ese archivo.',
    otherFile: 'No es un archivo CSV, OFX, QFX ni QIF. Descarga uno de esos formatos de tu banco.',
    noTransactions:
      'El archivo no tiene filas con fecha e importe. Revisa el periodo y expórtalo de nuevo en CSV, OFX, QFX o QIF.',
    unclosedQuote:
      'Hay unas comillas sin cerrar en la línea {{lineNumber}}. Corrígela o descarga el archivo de nuevo.',
    truncated: 'El archivo termina en mitad de un movimiento. Descárgalo de nuevo.',
  },
  rejections: {
    missingDate: 'Sin fecha',
    invalidDate: 'Fecha no válida',
    missingAmount: 'Sin importe',
    invalidAmount: 'Importe no válido',
    unknownDirection: 'Ni cargo ni abono',
    extraColumns: 'Más columnas que el encabezado',
    pending: 'Aún pendiente',
    canceled: 'Cancelado o rechazado',
    balance: 'Saldo o total',
  },
};
