import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalCard } from '@/components/ledger/GoalCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { IconButton } from '@/components/ui/IconButton';
import { Footnote } from '@/components/ui/Section';
import type { RootScreenProps } from '@/constants/routes';
import { useLedger } from '@/hooks/useLedger';
import { GoalsTotal } from './GoalsTotal';

export function GoalsScreen({ navigation }: RootScreenProps<'Goals'>): ReactElement {
  const { t } = useTranslation('ledger');
  const { goals } = useLedger();
  const addAction = { label: t('goals.add'), onPress: () => navigation.navigate('GoalForm') };

  if (goals.length === 0) {
    return (
      <StackScreen title={t('goals.title')}>
        <EmptyState
          icon={Target}
          title={t('goals.emptyTitle')}
          message={t('goals.emptyMessage')}
          action={addAction}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('goals.title')} actions={<IconButton icon={Plus} {...addAction} />}>
      {goals.length > 1 && <GoalsTotal goals={goals} />}
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
      <Footnote>{t('goals.note')}</Footnote>
    </StackScreen>
  );
}
