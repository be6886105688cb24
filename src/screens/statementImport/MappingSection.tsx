import { AMOUNT_MASK } from '@duemap/contracts';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { VStack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { assignColumn, guessNotation } from '@/domain/statements/guessMapping';
import {
  countColumns,
  DATE_ORDERS,
  DECIMAL_SEPARATORS,
  getCell,
  MAX_COLUMN_COUNT,
  type Statement,
  type StatementMapping,
} from '@/domain/statements/statement';
import { useSetting } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

const EDITABLE_ROLES = [
  'date',
  'amount',
  'debit',
  'credit',
  'direction',
  'payee',
  'description',
  'category',
] as const;

const SAMPLE_LENGTH = 60;
const NUMBER_EXAMPLES = { '.': '1,234.56', ',': '1.234,56' };

interface MappingSectionProps {
  statement: Statement;
  mapping: StatementMapping;
  isCard: boolean;
  onChange: (mapping: StatementMapping) => void;
}

/** Shows how the file is read: the column of each role, the notation and the signs. */
export function MappingSection({
  statement,
  mapping,
  isCard,
  onChange,
}: MappingSectionProps): ReactElement {
  const { t } = useTranslation(['statementImport', 'common']);
  const privacyMode = useSetting('privacyMode');
  const { isRightToLeft } = useTheme();
  const [showsAllRoles, setShowsAllRoles] = useState(false);
  const [chosenNotation, setChosenNotation] = useState<Partial<StatementMapping>>({});
  const { columns } = mapping;
  const isCsv = statement.format === 'csv';
  const guess = useMemo(
    () => guessNotation(statement, mapping.columns, mapping),
    [statement, mapping],
  );

  const columnOptions = useMemo(() => {
    const length = Math.min(MAX_COLUMN_COUNT, countColumns(statement));
    const options = Array.from({ length }, (_, index) => {
      const row = statement.rows.find((candidate) => getCell(candidate, index) !== '');
      const sample = row ? getCell(row, index).slice(0, SAMPLE_LENGTH) : '';
      // Without the isolate, a right-to-left layout shows "-40.00" as "40.00-".
      const subtitle = sample && isRightToLeft ? `\u2068${sample}\u2069` : sample;
      return {
        value: index,
        label: statement.headers[index] || t('columns.numbered', { number: index + 1 }),
        subtitle: privacyMode && /[\d٠-٩]/.test(sample) ? AMOUNT_MASK : subtitle,
      };
    });
    return [...options, { value: null, label: t('common:fields.none') }];
  }, [statement, privacyMode, isRightToLeft, t]);

  const hasAmounts = [columns.amount, columns.debit, columns.credit].some(Number.isInteger);
  const visibleRoles = EDITABLE_ROLES.filter(
    (role) =>
      showsAllRoles ||
      columns[role] !== undefined ||
      role === 'date' ||
      role === 'description' ||
      (role === 'amount' && !hasAmounts),
  );
  const isDateOrderAssumed =
    guess.isDateOrderAssumed && chosenNotation.dateOrder !== mapping.dateOrder;
  const isSeparatorAssumed =
    guess.isDecimalSeparatorAssumed && chosenNotation.decimalSeparator !== mapping.decimalSeparator;
  const assumedProps = { subtitle: t('mapping.assumed'), subtitleColor: 'warning' } as const;
  const toggleRoles = {
    label: t(showsAllRoles ? 'mapping.fewer' : 'mapping.more'),
    onPress: () => setShowsAllRoles(!showsAllRoles),
  };

  function chooseNotation(changes: Partial<StatementMapping>): void {
    setChosenNotation({ ...chosenNotation, ...changes });
    onChange({ ...mapping, ...changes });
  }

  return (
    <Section title={t('mapping.title')} action={isCsv ? toggleRoles : undefined}>
      <VStack gap="md">
        {isCsv && (
          <RowGroup>
            {visibleRoles.map((role) => (
              <SelectRow<number | null>
                key={role}
                title={t(`columns.${role}`)}
                options={columnOptions}
                value={columns[role] ?? null}
                onChange={(index) => onChange(assignColumn(statement, mapping, role, index))}
              />
            ))}
          </RowGroup>
        )}
        <RowGroup>
          {statement.format !== 'ofx' && (
            <SelectRow
              title={t('mapping.dateOrder')}
              {...(isDateOrderAssumed && assumedProps)}
              options={DATE_ORDERS.map((value) => ({ value, label: t(`dateOrders.${value}`) }))}
              value={mapping.dateOrder}
              onChange={(dateOrder) => chooseNotation({ dateOrder })}
            />
          )}
          <SelectRow
            title={t('mapping.decimalSeparator')}
            {...(isSeparatorAssumed && assumedProps)}
            options={DECIMAL_SEPARATORS.map((value) => ({
              value,
              label: t(value === '.' ? 'mapping.point' : 'mapping.comma'),
              subtitle: NUMBER_EXAMPLES[value],
            }))}
            value={mapping.decimalSeparator}
            onChange={(decimalSeparator) => chooseNotation({ decimalSeparator })}
          />
          <SwitchRow
            title={t(isCard ? 'mapping.positivePurchases' : 'mapping.positiveSpending')}
            subtitle={t('mapping.invertHint')}
            isOn={mapping.invertsSigns}
            onChange={(invertsSigns) => onChange({ ...mapping, invertsSigns })}
          />
        </RowGroup>
      </VStack>
    </Section>
  );
}
