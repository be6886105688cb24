import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Option } from '@/components/ui/OptionSheet';
import type { Account, AccountType } from '@/domain/ledger/accounts';
import type { IconAppearance } from './categoryAppearance';

export const ACCOUNT_APPEARANCES: Record<AccountType, IconAppearance> = {
  checking: { icon: Landmark, iconColor: 'cyan' },
  savings: { icon: PiggyBank, iconColor: 'pink' },
  cash: { icon: Banknote, iconColor: 'lime' },
  other: { icon: Wallet, iconColor: 'yellow' },
  card: { icon: CreditCard, iconColor: 'purple' },
};

export function createAccountOption({ id, name, type, currency }: Account): Option<string> {
  return { value: id, label: name, subtitle: currency, ...ACCOUNT_APPEARANCES[type] };
}
