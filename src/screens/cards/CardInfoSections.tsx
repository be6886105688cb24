import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getTargetUtilizationPayment, TARGET_UTILIZATION } from '@/domain/cards/cardBalance';
import type { CardSummary } from '@/domain/cards/cardSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCategoryName, useLedger } from '@/hooks/useLedger';
import { useRelativeDay } from '@/hooks/useRelativeDay';
import { useShiftReason } from '@/hooks/useShiftReason';
import { useFormat } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';
import { getCardReminderTarget } from '@/stores/cards/cardActions';

const RATE_FRACTION_DIGITS = 2;

export function CardDatesSection({ summary }: { summary: CardSummary }): ReactElement {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const describeDay = useRelativeDay();
  const describeShift = useShiftReason();
  const { card, balance, nextDueDate, openCycle } = summary;
  const targetPayment = getTargetUtilizationPayment(balance, card.creditLimit);
  const utilizationTip = t('dates.utilizationTip', {
    amount: format.amount(targetPayment, card.currency),
    percent: format.percent(TARGET_UTILIZATION),
  });

  return (
    <Section title={t('dates.title')} footnote={targetPayment > 0 ? utilizationTip : undefined}>
      <RowGroup>
        <Row
          icon={CalendarClock}
          title={t('dates.nextDue')}
          subtitle={describeShift(nextDueDate) ?? describeDay(nextDueDate.date)}
          trailing={<Text weight="medium">{format.monthDay(nextDueDate.date)}</Text>}
        />
        <Row
          icon={FileText}
          iconColor="info"
          title={t('dates.nextStatement')}
          subtitle={describeDay(openCycle.closingDate)}
          trailing={<Text weight="medium">{format.monthDay(openCycle.closingDate)}</Text>}
        />
        <ReminderRow target={getCardReminderTarget(card)} />
      </RowGroup>
    </Section>
  );
}

export function CardTermsSection({ summary }: { summary: CardSummary }): ReactElement {
  const { t } = useTranslation('cards');
  const navigation = useAppNavigation();
  const format = useFormat();
  const getCategoryName = useCategoryName();
  const { card, cashBackRates } = summary;
  const paymentAccount = useLedger().accounts.find(({ id }) => id === card.paymentAccountId);
  const formatRate = (percent: number): string =>
    format.percent(percent / 100, RATE_FRACTION_DIGITS);
  const cashBackText = joinLabels(
    cashBackRates.map(
      ({ categoryId, percent }) => `${getCategoryName(categoryId)} ${formatRate(percent)}`,
    ),
  );

  return (
    <Section title={t('detail.terms')}>
      <RowGroup>
        <Row title={t('form.creditLimit')} value={format.amount(card.creditLimit, card.currency)} />
        {card.aprPercent !== null && (
          <Row title={t('form.apr')} value={formatRate(card.aprPercent)} />
        )}
        <Row title={t('autopay.title')} value={t(`autopay.${card.autopay}`)} />
        {paymentAccount && <Row title={t('payments.account')} value={paymentAccount.name} />}
        {cashBackText !== '' && <Row title={t('cashBack.title')} subtitle={cashBackText} />}
        <Row
          title={t('detail.purchases')}
          showsChevron
          onPress={() =>
            navigation.popTo('Tabs', { screen: 'Ledger', params: { accountId: card.id } })
          }
        />
      </RowGroup>
    </Section>
  );
}
