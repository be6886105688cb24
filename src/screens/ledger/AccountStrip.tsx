import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_APPEARANCES } from '@/components/ledger/accountAppearance';
import { Amount } from '@/components/ui/Amount';
import { ChipBar } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTint, RADII, SPACING } from '@/constants/theme';
import type { AccountWithBalance } from '@/domain/ledger/accounts';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createStyleHook } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';
import { useAccountBalances } from './useAccountBalances';

interface AccountStripProps {
  selectedId: string | undefined;
  onSelect: (accountId: string | undefined) => void;
}

export function AccountStrip({ selectedId, onSelect }: AccountStripProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('ledger');
  const navigation = useAppNavigation();
  const accounts = useAccountBalances();

  function renderAccount({ id, name, type, balance, currency }: AccountWithBalance): ReactElement {
    const isSelected = id === selectedId;
    const isOverdrawn = balance < 0 && type !== 'card';
    const labelColor = isSelected ? 'text' : 'textSecondary';
    return (
      <Touchable
        key={id}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => {
          playSelectionHaptic();
          onSelect(isSelected ? undefined : id);
        }}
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
  }

  return (
    <ChipBar>
      {accounts.map(renderAccount)}
      <Touchable
        onPress={() => navigation.navigate('AccountForm')}
        style={[styles.tile, styles.add]}
      >
        <Icon icon={Plus} color="accent" />
        <Text variant="subtitle" weight="medium" color="accent">
          {t('accounts.add')}
        </Text>
      </Touchable>
    </ChipBar>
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
  add: { alignItems: 'center', justifyContent: 'center', borderStyle: 'dashed' },
  name: { flexShrink: 1 },
  balance: { alignSelf: 'flex-start' },
}));
