import type { LucideIcon } from 'lucide-react-native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ColorName } from '@/constants/theme';
import type { LoanKind } from '@/domain/loans/loan';

export const LOAN_APPEARANCES: Record<LoanKind, { icon: LucideIcon; iconColor: ColorName }> = {
  installment: { icon: Landmark, iconColor: 'cyan' },
  line: { icon: HandCoins, iconColor: 'lime' },
  plan: { icon: ShoppingBag, iconColor: 'pink' },
};
