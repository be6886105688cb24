import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  lock: {
    name: 'Verrouillage',
    subtitle: 'Se verrouille après une minute d’absence',
    unavailable: 'Définissez un code sur ce téléphone pour l’utiliser',
    title: 'Duemap est verrouillé',
    message: 'Utilisez votre visage, votre empreinte ou votre code.',
    unlock: 'Déverrouiller',
    prompt: 'Déverrouiller Duemap',
    confirmPrompt: 'Confirmez votre identité',
    turnedOff: 'Le verrouillage est désactivé, car ce téléphone n’a pas de code.',
  },
  backup: {
    title: 'Exporter et restaurer',
    never: 'Aucune sauvegarde',
    last: 'Dernière sauvegarde : {{date}}',
    reason:
      'Ce téléphone détient la seule copie de vos données. Gardez une sauvegarde en lieu sûr pour ne rien perdre.',
    create: 'Sauvegarder',
    progress: 'Préparation de la sauvegarde',
    note: 'Les fichiers exportés ne sont pas chiffrés et affichent tous les montants, même en mode discret.',
    tooLarge:
      'La sauvegarde dépasserait {{megabytes}} Mo. Exportez les anciennes opérations en tableur, puis supprimez-les.',
  },
  csv: {
    title: 'Exporter les opérations',
    subtitle: 'Un fichier CSV pour tableur',
    progress: 'Préparation du fichier…',
    empty: 'Aucune opération à exporter pour l’instant.',
    columns: {
      description: 'Libellé',
      category: 'Catégorie',
      account: 'Compte',
      toAccount: 'Virement vers',
    },
  },
  restore: {
    title: 'Restaurer une sauvegarde',
    subtitle: 'Vous verrez d’abord son contenu',
    reading: 'Lecture du fichier…',
    sheetTitle: 'Copie du {{date}}',
    tables: {
      cards: 'Cartes',
      loans: 'Prêts, crédits et échéanciers',
      subscriptions: 'Abonnements',
      transactions: 'Opérations',
      budgets: 'Budgets',
    },
    warning: 'La restauration remplace toutes les données de Duemap sur ce téléphone.',
    confirm: 'Remplacer et restaurer',
    progress: 'Restauration',
    done: 'Sauvegarde restaurée',
    errors: {
      foreign:
        'Ce fichier n’est pas une sauvegarde Duemap. Cherchez un fichier nommé duemap-backup.',
      damaged:
        'Cette sauvegarde est endommagée ou a été modifiée. Rien n’a changé. Essayez une autre copie.',
      newer: 'Cette sauvegarde vient d’une version plus récente de Duemap. Mettez l’app à jour.',
      oversized: 'Ce fichier dépasse {{megabytes}} Mo : trop gros pour une sauvegarde Duemap.',
      preferences: 'Vos données sont restaurées, mais pas la langue, la région ni la devise.',
    },
  },
  deletion: {
    title: 'Supprimer toutes les données',
    question: 'Tout supprimer ?',
    message:
      'Vos données, réglages et rappels seront supprimés de ce téléphone, et votre compte de notre serveur. C’est irréversible. Les sauvegardes exportées sont conservées.',
    confirm: 'Tout supprimer',
    pending:
      'Votre compte, vos rappels par e-mail et vos alertes de prix sont encore sur notre serveur. Ils seront supprimés dès que Duemap sera en ligne.',
  },
  recovery: {
    database: {
      title: 'Impossible d’ouvrir vos données',
      message:
        'Rien n’a été supprimé. Libérez de l’espace, mettez Duemap à jour et réessayez. Exportez le fichier avant de restaurer une sauvegarde.',
    },
    settings: {
      title: 'Impossible de lire vos réglages',
      message:
        'Vos données sont intactes. Après réinitialisation, vous choisirez de nouveau la langue, la région et la devise.',
    },
    export: 'Exporter le fichier de données',
    resetSettings: 'Réinitialiser les réglages',
  },
  page: {
    title: 'Où sont vos données',
    device: {
      title: 'Uniquement sur ce téléphone',
      text: 'Vos cartes, prêts, abonnements, points, comptes, opérations, budgets, objectifs et produits personnels. Duemap n’a ni accès bancaire, ni publicité, ni mesure d’audience, et exclut ces données de la sauvegarde cloud du téléphone.',
    },
    outgoing: 'Ce qui quitte le téléphone',
    feed: {
      title: 'Promos et taux',
      text: 'Votre région, pour charger ses offres. Le serveur voit votre adresse IP, et les images viennent des sites marchands.',
    },
    email: {
      title: 'Rappels par e-mail, si vous vous connectez',
      text: 'Votre adresse, langue et région, ainsi que le type, les dates et le montant dû de chaque rappel. Jamais de noms. Aucun montant en mode discret.',
    },
    alerts: {
      title: 'Alertes de prix, si activées',
      text: 'Les produits et prix cibles suivis, votre langue, votre région et le jeton de notification de ce téléphone.',
    },
    plan: {
      title: 'Pro ou Max, en cas d’achat',
      text: 'Le reçu de la boutique, votre formule et sa date de fin.',
    },
    exports: {
      title: 'Les fichiers que vous exportez',
      text: 'Ils ne vont que là où vous les envoyez. Duemap supprime sa copie temporaire quand vous quittez l’app.',
    },
    note: '« Supprimer toutes les données », dans Plus, efface tout du téléphone et du serveur.',
  },
};
