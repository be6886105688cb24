import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UndoableDeleteButton } from '@/components/ledger/UndoableDeleteButton';
import { DemoItemBanner } from '@/components/notices/ItemNotices';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { CollapsibleRows } from '@/components/ui/CollapsibleRows';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { EditButton } from '@/components/ui/EditButton';
import { NotFoundScreen, StackScreen } from '@/components/ui/HeaderScreens';
import { Row } from '@/components/ui/Row';
import { Footnote, Section } from '@/components/ui/Section';
import { HStack } from '@/components/ui/Stack';
import type { RootScreenProps } from '@/constants/routes';
import type { SavingsGoal } from '@/domain/ledger/goals';
import { useLedger } from '@/hooks/useLedger';
import { useFormat, useStores } from '@/hooks/useStores';
import { deleteContribution, deleteGoal } from '@/stores/ledger/goalActions';
import { ContributionSheet, type ContributionTask } from './ContributionSheet';
import { GoalSummary } from './GoalSummary';

export function GoalDetailScreen({
  route,
  navigation,
}: RootScreenProps<'GoalDetail'>): ReactElement {
  const { t } = useTranslation('ledger');
  const stores = useStores();
  const { goalId } = route.params;
  const goal = useLedger().goals.find(({ id }) => id === goalId);
  const [task, setTask] = useState<ContributionTask | null>(null);
  if (!goal) return <NotFoundScreen />;

  return (
    <StackScreen
      title={goal.name}
      actions={<EditButton onPress={() => navigation.navigate('GoalForm', { goalId })} />}
    >
      {goal.isDemo && <DemoItemBanner />}
      <GoalSummary goal={goal} />
      <HStack align="stretch">
        <Button
          label={t('goals.contribute')}
          onPress={() => setTask('contribute')}
          style={styles.button}
        />
        <Button
          label={t('goals.withdraw')}
          variant="secondary"
          isDisabled={goal.saved === 0}
          onPress={() => setTask('withdraw')}
          style={styles.button}
        />
      </HStack>
      <Section title={t('goals.contributions')}>
        <ContributionList goal={goal} />
      </Section>
      <DeleteButton
        label={t('goals.delete')}
        itemName={goal.name}
        message={t('goals.deleteMessage')}
        onDelete={() => deleteGoal(stores, goalId)}
      />
      {task && <ContributionSheet goal={goal} task={task} onClose={() => setTask(null)} />}
    </StackScreen>
  );
}

function ContributionList({ goal }: { goal: SavingsGoal }): ReactElement {
  const { t } = useTranslation('ledger');
  const stores = useStores();
  const format = useFormat();
  if (goal.contributions.length === 0) return <Footnote>{t('goals.noContributions')}</Footnote>;
  const rows = goal.contributions.map((contribution) => {
    const { id, amount } = contribution;
    const date = format.date(contribution.date);
    return (
      <Row
        key={id}
        title={date}
        trailing={
          <Amount
            amount={amount}
            currency={goal.currency}
            showsPlus
            color={amount > 0 ? 'positive' : 'text'}
          />
        }
        control={
          <UndoableDeleteButton
            variant="plain"
            label={t('goals.deleteContribution', { date })}
            message={t('goals.contributionDeleted')}
            onDelete={() => deleteContribution(stores, contribution)}
          />
        }
      />
    );
  });
  return <CollapsibleRows rows={rows} />;
}

const styles = StyleSheet.create({ button: { flex: 1 } });
