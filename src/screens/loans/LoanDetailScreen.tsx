import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LoanPaymentSheet } from '@/components/loans/LoanPaymentSheet';
import { DemoItemBanner, ReadOnlyBanner } from '@/components/notices/ItemNotices';
import { Button } from '@/components/ui/Button';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { EditButton } from '@/components/ui/EditButton';
import { NotFoundScreen, StackScreen } from '@/components/ui/HeaderScreens';
import { HStack } from '@/components/ui/Stack';
import type { RootScreenProps } from '@/constants/routes';
import { useLoanSummary } from '@/hooks/useLoanSummaries';
import { usePlanUsage } from '@/hooks/usePlanUsage';
import { useStores } from '@/hooks/useStores';
import { deleteLoan } from '@/stores/loans/loanActions';
import { DrawSheet } from './DrawSheet';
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
  const [openSheet, setOpenSheet] = useState<'payment' | 'draw' | null>(null);
  if (!summary) return <NotFoundScreen />;

  const { name, kind, isDemo } = summary.loan;

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <StackScreen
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
      {summary.status !== 'finished' && (
        <HStack align="stretch">
          {summary.balance > 0 && (
            <Button
              label={t('logPayment')}
              onPress={() => setOpenSheet('payment')}
              style={styles.button}
            />
          )}
          {kind === 'line' && (
            <Button
              label={t('draw.action')}
              variant="secondary"
              onPress={() => setOpenSheet('draw')}
              style={styles.button}
            />
          )}
        </HStack>
      )}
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
      {openSheet === 'payment' && <LoanPaymentSheet loanId={loanId} onClose={closeSheet} />}
      {openSheet === 'draw' && <DrawSheet line={summary} onClose={closeSheet} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
