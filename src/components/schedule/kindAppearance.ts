import type { LucideIcon } from 'lucide-react-native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ColorName } from '@/constants/theme';
import type { DueItemKind } from '@/domain/schedule';

export interface IconAppearance {
  icon: LucideIcon;
  iconColor: ColorName;
}

export const KIND_APPEARANCES: Record<DueItemKind, IconAppearance> = {
  card: { icon: CreditCard, iconColor: 'accent' },
  installment: { icon: Landmark, iconColor: 'cyan' },
  line: { icon: HandCoins, iconColor: 'yellow' },
  plan: { icon: CalendarRange, iconColor: 'pink' },
  subscription: { icon: Repeat, iconColor: 'purple' },
  bill: { icon: ReceiptText, iconColor: 'gray' },
};

export const OVERDUE_APPEARANCE: IconAppearance = { icon: CircleAlert, iconColor: 'negative' };

export const REWARD_APPEARANCE: IconAppearance = { icon: Gift, iconColor: 'yellow' };
