import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalCard } from '@/components/ledger/GoalCard';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { VStack } from '@/components/ui/Stack';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLedger } from '@/hooks/useLedger';

const MAX_GOAL_COUNT = 3;

export function GoalsSection(): ReactElement {
  const { t } = useTranslation('insights');
  const navigation = useAppNavigation();
  const { goals } = useLedger();
  const seeAll = { label: t('goals.seeAll'), onPress: () => navigation.navigate('Goals') };

  return (
    <Section title={t('goals.title')} action={goals.length > 0 ? seeAll : undefined}>
      {goals.length > 0 ? (
        <VStack gap="md">
          {goals.slice(0, MAX_GOAL_COUNT).map((goal) => (
            <GoalCard key={goal.id} goal={goal} />
          ))}
        </VStack>
      ) : (
        <RowGroup>
          <Row
            icon={Target}
            title={t('goals.add')}
            subtitle={t('goals.addHint')}
            showsChevron
            onPress={() => navigation.navigate('GoalForm')}
          />
        </RowGroup>
      )}
    </Section>
  );
}
