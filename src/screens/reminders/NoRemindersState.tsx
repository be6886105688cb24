import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReminderTargets } from './useReminderTargets';

/** Leads to adding an item, or to turning on the reminder of one that exists. */
export function NoRemindersState(): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useAppNavigation();
  const cause = useReminderTargets().length === 0 ? 'noItems' : 'nothingDue';

  function handlePress(): void {
    if (cause === 'noItems') navigation.popTo('Tabs', { screen: 'Debts' });
    else navigation.navigate('Reminders', { view: 'items' });
  }

  return (
    <EmptyState
      icon={BellPlus}
      title={t(`empty.${cause}.title`)}
      message={t(`empty.${cause}.message`)}
      action={{ label: t(`empty.${cause}.action`), onPress: handlePress }}
    />
  );
}
