import type { OfferKind, ProductCategory } from '@duemap/contracts';
import type { LucideIcon } from 'lucide-react-native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Blocks from 'lucide-react-native/icons/blocks';
import Coffee from 'lucide-react-native/icons/coffee';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Headphones from 'lucide-react-native/icons/headphones';
import LampDesk from 'lucide-react-native/icons/lamp-desk';
import Package from 'lucide-react-native/icons/package';
import Shirt from 'lucide-react-native/icons/shirt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ColorName } from '@/constants/theme';

interface Appearance {
  icon: LucideIcon;
  color: ColorName;
}

export const CATEGORY_APPEARANCES: Record<ProductCategory, Appearance> = {
  electronics: { icon: Headphones, color: 'purple' },
  kitchen: { icon: Coffee, color: 'accent' },
  home: { icon: LampDesk, color: 'yellow' },
  fashion: { icon: Shirt, color: 'info' },
  beauty: { icon: Sparkles, color: 'pink' },
  sports: { icon: Dumbbell, color: 'cyan' },
  toys: { icon: Blocks, color: 'lime' },
  other: { icon: Package, color: 'gray' },
};

export const OFFER_APPEARANCES: Record<OfferKind, Appearance> = {
  card: { icon: CreditCard, color: 'yellow' },
  cashback: { icon: HandCoins, color: 'positive' },
  rewards: { icon: Gift, color: 'purple' },
  promotion: { icon: BadgePercent, color: 'cyan' },
};
