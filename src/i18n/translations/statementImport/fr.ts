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
    encoding:
      'L’encodage de ce fichier n’est pas pris en charge. Ouvrez-le dans un tableur et enregistrez-le en « CSV UTF-8 ».',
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
  title: 'Importer',
  rowCount_one: '{{count}} ligne',
  rowCount_other: '{{count}} lignes',
  start: {
    title: 'Importez un relevé bancaire',
    message:
      'Téléchargez-le auprès de votre banque et choisissez-le ici. Un aperçu s’affiche d’abord.',
    pick: 'Choisir un fichier',
    limits: 'Jusqu’à 5 000 lignes et 5 Mo, lus sur ce téléphone.',
    refused: 'Import impossible',
  },
  source: {
    account: 'Importer dans',
    askAccount: 'À quel compte correspond ce relevé ?',
    fileAccount: 'Compte du fichier',
    askFileAccount: 'Ce fichier contient plusieurs comptes. Lequel ?',
    allFileAccounts: 'Tous',
  },
  review: {
    title: 'Vérifier l’import',
    chooseAccount: 'Choisissez un compte',
    checking: 'Vérification des lignes…',
    importing: 'Import en cours…',
    nothingNew: 'Rien à importer',
    confirm_one: 'Importer {{count}} opération',
    confirm_other: 'Importer {{count}} opérations',
    confirm_many: 'Importer {{count}} opérations',
  },
  summary: {
    newCount_one: '{{count}} nouvelle opération',
    newCount_other: '{{count}} nouvelles opérations',
    noneNew: 'Aucune nouvelle opération',
    checkColumns: 'Vérifiez les colonnes et les formats ci-dessous.',
    balanceAfter: 'Solde après',
    keepBalance: 'Garder le solde saisi',
    keepBalanceHint: 'Les lignes jusqu’au {{date}} complètent l’historique sans modifier le solde.',
    changeBalanceHint: 'Chaque ligne modifie le solde.',
    addCategories: 'Ajouter ses catégories',
    otherCurrency:
      'Le fichier contient des montants en {{codes}}, mais ce compte est en {{currency}}. Ils ne seront pas convertis.',
    newCount_many: '{{count}} nouvelles opérations',
    duplicates: 'Doublons ignorés : {{total}}',
    rejected: 'Rejetées : {{total}}',
  },
  columns: {
    date: 'Date',
    amount: 'Montant',
    debit: 'Sorties',
    credit: 'Entrées',
    direction: 'Débit ou crédit',
    payee: 'Bénéficiaire',
    description: 'Libellé',
    category: 'Catégorie',
    numbered: 'Colonne {{number}}',
  },
  mapping: {
    title: 'Lecture du fichier',
    more: 'Plus de colonnes',
    fewer: 'Moins de colonnes',
    dateOrder: 'Ordre de la date',
    decimalSeparator: 'Décimales',
    assumed: 'À vérifier',
    point: 'Point',
    comma: 'Virgule',
    positivePurchases: 'Achats en positif',
    positiveSpending: 'Dépenses en positif',
    invertHint: 'Inverse le signe des montants',
  },
  dateOrders: {
    DMY: 'Jour d’abord',
    MDY: 'Mois d’abord',
    YMD: 'Année d’abord',
  },
  rows: {
    tabs: {
      preview: 'Aperçu',
      duplicates: 'Doublons · {{total}}',
      rejected: 'Rejetées · {{total}}',
    },
    titles: {
      preview: 'Premières lignes',
      duplicates: 'Cochez pour importer',
      rejected: 'Ces lignes ne seront pas importées',
    },
    importAll: 'Tout cocher',
    skipAll: 'Tout décocher',
    forced: 'Importer quand même',
    duplicateKinds: {
      imported: 'Déjà importée',
      payment: 'Paiement déjà saisi',
      entered: 'Déjà saisie',
    },
    noDescription: 'Sans libellé',
    line: 'Ligne {{number}}',
    more_one: 'Et {{count}} autre ligne',
    more_other: 'Et {{count}} autres lignes',
    more_many: 'Et {{count}} autres lignes',
  },
  result: {
    title_one: '{{count}} opération importée',
    title_other: '{{count}} opérations importées',
    toast: 'Relevé importé',
    openInsights: 'Voir les analyses',
    openLedger: 'Voir les opérations',
    title_many: '{{count}} opérations importées',
  },
  history: {
    title: 'Imports précédents',
    undoFile: 'Supprimer l’import de {{name}}',
    confirmTitle: 'Supprimer cet import ?',
    confirmMessage:
      'Tout ce que {{name}} a ajouté sera supprimé, y compris les opérations modifiées depuis.',
    confirm: 'Supprimer l’import',
    undone: 'Import annulé',
  },
  rowCount_many: '{{count}} lignes',
};
