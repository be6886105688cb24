import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { createLoanFiguresSchema, type LoanFormContext } from '@/domain/loans/loanFigures';
import { createLoanRecords } from '@/domain/loans/loanInput';
import { summarizeLoan } from '@/domain/loans/loanSummary';
import { trackLoan } from '@/domain/loans/trackLoan';
import { useShiftReason } from '@/hooks/useShiftReason';
import { useFormat, useToday } from '@/hooks/useStores';
import { NeverEndsBanner } from './NeverEndsBanner';
import type { LoanForm } from './useLoanForm';

interface LoanPreviewProps {
  form: LoanForm;
  context: LoanFormContext;
}

/** Says what the typed figures mean, as soon as they make a schedule. */
export function LoanPreview({ form, context }: LoanPreviewProps): ReactElement | null {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const today = useToday();
  const describeShift = useShiftReason();
  // A change event's own values predate the payment that the form derives from that change.
  const { reminder, ...values } = useWatch({
    control: form.control,
    compute: () => form.getValues(),
  });
  const { data: figures } = createLoanFiguresSchema(context).safeParse(values);
  if (!figures || figures.balance === 0) return null;

  const nextDueDate = values.nextDueDate ?? today;
  const input = { ...values, ...figures, id: '', kind: context.kind, nextDueDate };
  const records = createLoanRecords(input, { today, createdAt: 0, isDemo: false });
  const summary = summarizeLoan(trackLoan(records), { today, region: context.region });
  const { projection, nextInstallment, endDate } = summary;
  if (!nextInstallment || !endDate) return <NeverEndsBanner tracked={summary} />;

  const { currency } = values;
  const interest = format.amount(projection.totalInterest, currency);
  const dateLines = [
    t('preview.next', { date: format.shortWeekdayDate(nextInstallment.date) }),
    describeShift(nextInstallment),
    t('preview.end', { date: format.date(endDate) }),
  ];
  const lastAmount = projection.rows.at(-1)?.paymentAmount ?? 0;
  const lines = [
    lastAmount !== nextInstallment.remainingAmount &&
      t('preview.last', { amount: format.amount(lastAmount, currency) }),
    ...(values.nextDueDate === null ? [] : dateLines),
    projection.totalInterest > 0 && t('preview.interest', { amount: interest }),
    figures.annualRatePercent === 0 && t('interestFree'),
    figures.annualRatePercent === null && t('noRateNotice'),
  ];
  return (
    <Banner
      icon={CalendarCheck}
      title={t('preview.payments', {
        count: projection.rows.length,
        amount: format.amount(nextInstallment.remainingAmount, currency),
      })}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
