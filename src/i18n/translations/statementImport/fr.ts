import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  refusals: {
    tooLarge:
      'Ce fichier dépasse 5 Mo. Exportez une période plus courte et importez en plusieurs fois.',
    tooManyRows:
      'Ce fichier compte plus de 5 000 lignes. Exportez une période plus courte et importez en plusieurs fois.',
    pdf: 'C’est un PDF. Téléchargez plutôt le relevé en CSV, OFX, QFX ou QIF auprès de votre banque.',
    workbook:
      'C’est un classeur ou une archive ZIP. Ouvrez-le, enregistrez la feuille en CSV et choisissez ce fichier.',
    otherFile:
      'Ce n’est pas un fichier CSV, OFX, QFX ou QIF. Téléchargez l’un de ces formats auprès de votre banque.',
    noTransactions:
      'Ce fichier n’a aucune ligne avec une date et un montant. Vérifiez la période et exportez-le à nouveau en CSV, OFX, QFX ou QIF.',
    unclosedQuote:
      'Un guillemet n’est pas refermé à la ligne {{lineNumber}}. Corrigez-la ou téléchargez à nouveau le fichier.',
    truncated: 'Ce fichier s’arrête au milieu d’une opération. Téléchargez-le à nouveau.',
  },
  rejections: {
    missingDate: 'Pas de date',
    invalidDate: 'Date non valide',
    missingAmount: 'Pas de montant',
    invalidAmount: 'Montant non valide',
    unknownDirection: 'Ni débit ni crédit',
    extraColumns: 'Plus de colonnes que l’en-tête',
    pending: 'Encore en attente',
    canceled: 'Annulée ou refusée',
    balance: 'Solde ou total',
  },
};
