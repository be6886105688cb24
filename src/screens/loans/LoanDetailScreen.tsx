import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DemoItemBanner, ReadOnlyBanner } from '@/components/notices/ItemNotices';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { EditButton } from '@/components/ui/EditButton';
import { NotFoundScreen, StackScreen } from '@/components/ui/HeaderScreens';
import type { RootScreenProps } from '@/constants/routes';
import { useLoanSummary } from '@/hooks/useLoanSummaries';
import { usePlanUsage } from '@/hooks/usePlanUsage';
import { useStores } from '@/hooks/useStores';
import { deleteLoan } from '@/stores/loans/loanActions';
import { LoanActivity } from './LoanActivity';
import { LoanHero } from './LoanHero';
import { LoanTermsSection } from './LoanTermsSection';
import { NeverEndsBanner } from './NeverEndsBanner';
import { NextPayment } from './NextPayment';
import { SchedulePreview } from './SchedulePreview';

export function LoanDetailScreen({
  route,
  navigation,
}: RootScreenProps<'LoanDetail'>): ReactElement {
  const { t } = useTranslation('loans');
  const { loanId } = route.params;
  const stores = useStores();
  const summary = useLoanSummary(loanId);
  const isReadOnly = usePlanUsage().readOnlyIds.has(loanId);
  if (!summary) return <NotFoundScreen />;

  const { name, kind, isDemo } = summary.loan;

  return (
    <StackScreen
      key={loanId}
      title={name}
      actions={
        !isReadOnly && (
          <EditButton onPress={() => navigation.navigate('LoanForm', { kind, loanId })} />
        )
      }
    >
      {isReadOnly && <ReadOnlyBanner />}
      <LoanHero summary={summary} />
      <NeverEndsBanner tracked={summary} />
      <NextPayment summary={summary} />
      <SchedulePreview summary={summary} />
      <LoanActivity summary={summary} />
      <LoanTermsSection summary={summary} />
      {isDemo && <DemoItemBanner />}
      <DeleteButton
        label={t(`delete.${kind}`)}
        itemName={name}
        message={t('delete.message')}
        onDelete={() => deleteLoan(stores, loanId)}
      />
    </StackScreen>
  );
}
