import { useTranslation } from 'react-i18next';
import { createAccountOption } from '@/components/ledger/accountAppearance';
import { getCategoryAppearance } from '@/components/ledger/categoryAppearance';
import { useCategoryOptions } from '@/components/ledger/useCategoryOptions';
import type { Option } from '@/components/ui/OptionSheet';
import { UNCATEGORIZED_PARAM } from '@/constants/routes/ledger';
import { useLedger } from '@/hooks/useLedger';
import type { LedgerParams } from './useLedgerParams';

export type FilterName = 'account' | 'category';

export interface FilterChoice {
  title: string;
  options: readonly Option<string>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function useFilterChoices({
  accountId,
  categoryId,
  setParams,
}: LedgerParams): Record<FilterName, FilterChoice> {
  const { t } = useTranslation('ledger');
  const { accounts } = useLedger();
  const categoryOptions = useCategoryOptions();
  const uncategorizedOption = {
    value: UNCATEGORIZED_PARAM,
    label: t('uncategorized'),
    ...getCategoryAppearance(undefined),
  };

  return {
    account: {
      title: t('entry.account'),
      options: accounts.map(createAccountOption),
      value: accountId,
      onChange: (value) => setParams({ accountId: value }),
    },
    category: {
      title: t('entry.category'),
      options: [...categoryOptions, uncategorizedOption],
      value: categoryId === null ? UNCATEGORIZED_PARAM : categoryId,
      onChange: (value) => setParams({ categoryId: value }),
    },
  };
}
