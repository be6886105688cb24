import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import { addDays } from '@/domain/dates';
import {
  getMonthlyDay,
  getOccurrenceAfter,
  hasRuleEnded,
  listElapsedDates,
  type RecurringRule,
  type RecurringTiming,
} from '@/domain/ledger/recurring';
import {
  FREQUENCIES,
  parseInterval,
  type RecurringFormValues,
} from '@/domain/ledger/recurringForm';
import { useFormat, useToday } from '@/hooks/useStores';

const MAX_BACKDATED_DAYS = 365;

export function TimingFields({ rule }: { rule: RecurringRule | undefined }): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const today = useToday();
  const { control } = useFormContext<RecurringFormValues>();
  const [frequency, dayCount, nextDate, endDate] = useWatch({
    control,
    name: ['frequency', 'dayCount', 'date', 'endDate'],
  });
  const interval = parseInterval(frequency, dayCount);

  return (
    <>
      <RowGroup>
        <TextField
          control={control}
          name="note"
          label={t('common:fields.name')}
          placeholder={t('demo.rent')}
        />
        <SelectField
          control={control}
          name="frequency"
          label={t('recurring.frequency')}
          options={FREQUENCIES.map((value) => ({
            value,
            label: t(`recurring.frequencies.${value}`),
          }))}
        />
        {frequency === 'custom' && (
          <TextField
            control={control}
            name="dayCount"
            label={t('recurring.dayCount')}
            placeholder="10"
            inputMode="numeric"
          />
        )}
        <DateField
          control={control}
          name="date"
          label={t(rule ? 'recurring.nextDate' : 'recurring.firstDate')}
          minDate={rule ? today : addDays(today, -MAX_BACKDATED_DAYS)}
        />
        <DateField
          control={control}
          name="endDate"
          label={t('recurring.endDate')}
          minDate={rule ? today : nextDate}
          isOptional
        />
      </RowGroup>
      {interval && (
        <TimingPreview
          timing={{ ...interval, nextDate, endDate, monthlyDay: getMonthlyDay(nextDate, rule) }}
        />
      )}
    </>
  );
}

function TimingPreview({ timing }: { timing: RecurringTiming }): ReactElement {
  const { t } = useTranslation('ledger');
  const format = useFormat();
  const today = useToday();
  const elapsedCount = listElapsedDates(timing, today).length;
  const nextDate = getOccurrenceAfter(timing, today);
  const sentences = [
    elapsedCount > 0 && t('recurring.postsNow', { count: elapsedCount }),
    hasRuleEnded({ ...timing, nextDate })
      ? t('recurring.postsNoMore')
      : t('recurring.postsNext', { date: format.date(nextDate) }),
  ];
  return <Footnote>{sentences.filter(Boolean).join(' ')}</Footnote>;
}
