import ChartPie from 'lucide-react-native/icons/chart-pie';
import FileUp from 'lucide-react-native/icons/file-up';
import Gauge from 'lucide-react-native/icons/gauge';
import Repeat from 'lucide-react-native/icons/repeat';
import Tags from 'lucide-react-native/icons/tags';
import Target from 'lucide-react-native/icons/target';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { AccountChips } from './AccountChips';

/** A selected `accountId` adds its own actions, and preselects the account of an import. */
export const ToolChips = memo(function ToolChips({ accountId }: { accountId?: string }) {
  const { t } = useTranslation(['ledger', 'budgets']);
  const { navigate } = useAppNavigation();
  return (
    <ChipBar>
      {accountId !== undefined && <AccountChips accountId={accountId} />}
      <Chip label={t('tools.insights')} icon={ChartPie} onPress={() => navigate('Insights')} />
      <Chip label={t('budgets:title')} icon={Gauge} onPress={() => navigate('Budgets')} />
      <Chip label={t('goals.title')} icon={Target} onPress={() => navigate('Goals')} />
      <Chip label={t('recurring.title')} icon={Repeat} onPress={() => navigate('Recurring')} />
      <Chip
        label={t('tools.import')}
        icon={FileUp}
        onPress={() => navigate('Import', { accountId })}
      />
      <Chip label={t('categories.title')} icon={Tags} onPress={() => navigate('Categories')} />
    </ChipBar>
  );
});
