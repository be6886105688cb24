import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Category } from '@/domain/ledger/categories';
import { getEntryKind, type TransactionTemplate } from '@/domain/ledger/transactions';
import { getCategoryAppearance, type IconAppearance } from './categoryAppearance';

export function getEntryAppearance(
  entry: TransactionTemplate,
  categories: readonly Category[],
): IconAppearance {
  switch (getEntryKind(entry)) {
    case 'transfer':
      return { icon: ArrowLeftRight, iconColor: 'gray' };
    case 'adjustment':
      return { icon: Scale, iconColor: 'gray' };
    case 'refund':
      return { icon: Undo2, iconColor: 'positive' };
    default:
      return getCategoryAppearance(categories.find(({ id }) => id === entry.categoryId));
  }
}
