import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { previewCardDates } from '@/domain/cards/cardDatesPreview';
import type { CardSummary } from '@/domain/cards/cardSummary';
import { dayOfMonthField } from '@/domain/fieldSchemas';
import { useDateContext } from '@/hooks/useCardSummaries';
import { useShiftReason } from '@/hooks/useShiftReason';
import { useFormat } from '@/hooks/useStores';
import type { CardForm } from './useCardForm';

const DAY_INPUT_PROPS = { inputMode: 'numeric', maxLength: 2, placeholder: '1–31' } as const;

interface CardDateFieldsProps {
  form: CardForm;
  summary: CardSummary | undefined;
}

function DatesPreview({ form, summary }: CardDateFieldsProps): ReactElement | null {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const context = useDateContext();
  const describeShift = useShiftReason();
  const [statementText, dueText, shiftsToBusinessDay] = useWatch({
    control: form.control,
    name: ['statementDay', 'dueDay', 'shiftsToBusinessDay'],
  });
  const statementDay = dayOfMonthField.safeParse(statementText).data;
  const dueDay = dayOfMonthField.safeParse(dueText).data;
  if (statementDay === undefined || dueDay === undefined) return null;

  const terms = { statementDay, dueDay, shiftsToBusinessDay };
  const { dueDate, closingDate } = previewCardDates(terms, summary, context);
  const closingLine = t('form.nextStatement', { date: format.shortWeekdayDate(closingDate) });
  return (
    <Banner
      icon={CalendarCheck}
      title={t('form.nextDue', { date: format.shortWeekdayDate(dueDate.date) })}
      message={[describeShift(dueDate), closingLine].filter(Boolean).join('\n')}
    />
  );
}

export function CardDateFields({ form, summary }: CardDateFieldsProps): ReactElement {
  const { t } = useTranslation(['cards', 'debts']);
  const { control } = form;
  return (
    <Section
      title={t('dates.title')}
      footnote={summary?.statements.length ? t('form.futureOnly') : undefined}
    >
      <RowGroup>
        <TextField
          control={control}
          name="statementDay"
          label={t('form.statementDay')}
          {...DAY_INPUT_PROPS}
        />
        <TextField control={control} name="dueDay" label={t('form.dueDay')} {...DAY_INPUT_PROPS} />
        <SwitchField
          control={control}
          name="shiftsToBusinessDay"
          label={t('debts:shift.label')}
          hint={t('debts:shift.hint')}
        />
      </RowGroup>
      <DatesPreview form={form} summary={summary} />
    </Section>
  );
}
