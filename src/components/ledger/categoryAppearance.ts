import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Coffee from 'lucide-react-native/icons/coffee';
import Coins from 'lucide-react-native/icons/coins';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Laptop from 'lucide-react-native/icons/laptop';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Plug from 'lucide-react-native/icons/plug';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scissors from 'lucide-react-native/icons/scissors';
import Shapes from 'lucide-react-native/icons/shapes';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Ticket from 'lucide-react-native/icons/ticket';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import { getItemColor, type ColorName } from '@/constants/theme';
import type { Category, CategoryIconName } from '@/domain/ledger/categories';

export const CATEGORY_ICONS: Record<CategoryIconName, LucideIcon> = {
  utensils: Utensils,
  coffee: Coffee,
  house: House,
  bus: Bus,
  car: Car,
  bag: ShoppingBag,
  shirt: Shirt,
  plug: Plug,
  phone: Smartphone,
  health: HeartPulse,
  dumbbell: Dumbbell,
  ticket: Ticket,
  plane: Plane,
  school: GraduationCap,
  gift: Gift,
  baby: Baby,
  paw: PawPrint,
  shield: Shield,
  receipt: ReceiptText,
  briefcase: Briefcase,
  trend: TrendingUp,
  coins: Coins,
  laptop: Laptop,
  music: Music,
  book: BookOpen,
  wrench: Wrench,
  scissors: Scissors,
  shapes: Shapes,
};

export interface IconAppearance {
  icon: LucideIcon;
  iconColor: ColorName;
}

/** `undefined` gives the appearance of an uncategorized transaction. */
export function getCategoryAppearance(category: Category | undefined): IconAppearance {
  if (!category) return { icon: CircleDashed, iconColor: 'gray' };
  return { icon: CATEGORY_ICONS[category.icon], iconColor: getItemColor(category.colorIndex) };
}
