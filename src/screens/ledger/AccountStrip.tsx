import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_APPEARANCES } from '@/components/ledger/accountAppearance';
import { Amount } from '@/components/ui/Amount';
import { ChipBar } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import type { LabeledAction } from '@/components/ui/Section';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTint, RADII, SPACING } from '@/constants/theme';
import type { AccountWithBalance } from '@/domain/ledger/accounts';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createStyleHook } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';
import { useAccountBalances } from './useAccountBalances';

const COLLAPSED_TILE_COUNT = 8;

interface AccountStripProps {
  selectedId: string | undefined;
  onSelect: (accountId: string | undefined) => void;
}

export const AccountStrip = memo(function AccountStrip({
  selectedId,
  onSelect,
}: AccountStripProps) {
  const { t } = useTranslation(['ledger', 'common']);
  const navigation = useAppNavigation();
  const accounts = useAccountBalances();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAccounts = accounts.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_TILE_COUNT || id === selectedId,
  );

  return (
    <ChipBar>
      {visibleAccounts.map((account) => (
        <AccountTile
          key={account.id}
          account={account}
          isSelected={account.id === selectedId}
          onSelect={onSelect}
        />
      ))}
      {visibleAccounts.length < accounts.length && (
        <ActionTile
          icon={Ellipsis}
          label={t('common:actions.showAll', { number: accounts.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <ActionTile
        icon={Plus}
        label={t('accounts.add')}
        onPress={() => navigation.navigate('AccountForm')}
      />
    </ChipBar>
  );
});

interface AccountTileProps extends Pick<AccountStripProps, 'onSelect'> {
  account: AccountWithBalance;
  isSelected: boolean;
}

const AccountTile = memo(function AccountTile({ account, isSelected, onSelect }: AccountTileProps) {
  const styles = useStyles();
  const { id, name, type, balance, currency } = account;
  const isOverdrawn = balance < 0 && type !== 'card';
  const labelColor = isSelected ? 'text' : 'textSecondary';

  function toggleSelection(): void {
    playSelectionHaptic();
    onSelect(isSelected ? undefined : id);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={toggleSelection}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <HStack>
        <Icon icon={ACCOUNT_APPEARANCES[type].icon} color={labelColor} size={15} />
        <Text variant="subtitle" color={labelColor} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </HStack>
      <Amount
        amount={balance}
        currency={currency}
        variant="large"
        weight="regular"
        color={isOverdrawn ? 'negative' : 'text'}
        style={styles.balance}
      />
    </Touchable>
  );
});

function ActionTile({ icon, label, onPress }: LabeledAction & { icon: LucideIcon }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.tile, styles.action]}>
      <Icon icon={icon} color="accent" />
      <Text variant="subtitle" weight="medium" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  tile: {
    minWidth: 136,
    maxWidth: 260,
    gap: SPACING.xs,
    paddingHorizontal: 15,
    paddingVertical: SPACING.md,
    borderRadius: RADII.group,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  selected: { borderColor: theme.colors.accent, backgroundColor: getTint(theme, 'accent') },
  action: { alignItems: 'center', justifyContent: 'center', borderStyle: 'dashed' },
  name: { flexShrink: 1 },
  balance: { alignSelf: 'flex-start' },
}));
