import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { HealthAdvice, HealthReport } from '@/domain/insights/healthReport';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat, useSetting } from '@/hooks/useStores';

const APPEARANCES = {
  clearOverdue: { icon: CircleAlert, iconColor: 'negative' },
  lowerUtilization: { icon: CreditCard, iconColor: 'purple' },
  payOffCards: { icon: CreditCard, iconColor: 'purple' },
  saveMore: { icon: PiggyBank, iconColor: 'pink' },
  payOnTime: { icon: CalendarCheck, iconColor: 'cyan' },
} as const;

/** What would raise the health score. Each row opens the screen on which to do it. */
export function AdviceRows({ advice }: Pick<HealthReport, 'advice'>): ReactElement {
  const { t } = useTranslation(['insights', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const currency = useSetting('homeCurrency');
  const [isExpanded, setIsExpanded] = useState(false);
  const toggle = {
    label: isExpanded
      ? t('advice.showLess')
      : t('common:actions.showAll', { number: advice.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };

  function describeAdvice(item: HealthAdvice): string {
    return 'amount' in item
      ? t(`advice.${item.kind}.detail`, { amount: format.amount(item.amount, currency) })
      : t(`advice.${item.kind}.detail`, { count: item.count });
  }

  function openAdvice({ kind }: HealthAdvice): void {
    if (kind === 'saveMore') navigation.navigate('Budgets');
    else if (kind === 'payOnTime' || kind === 'clearOverdue') navigation.navigate('Calendar');
    else navigation.popTo('Tabs', { screen: 'Debts', params: { segment: 'cards' } });
  }

  return (
    <Section title={t('advice.title')} action={advice.length > 1 ? toggle : undefined}>
      <RowGroup>
        {(isExpanded ? advice : advice.slice(0, 1)).map((item) => (
          <Row
            key={item.kind}
            {...APPEARANCES[item.kind]}
            title={t(`advice.${item.kind}.title`)}
            subtitle={describeAdvice(item)}
            trailing={<Badge label={t('advice.gain', { points: item.gain })} color="positive" />}
            onPress={() => openAdvice(item)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
