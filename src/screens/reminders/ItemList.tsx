import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { useReminderUsage } from '@/components/reminders/useReminderUsage';
import { ListCell } from '@/components/ui/ListCell';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { useContentPadding } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { DeliveryStatus } from './DeliveryStatus';
import { NoRemindersState } from './NoRemindersState';
import { useReminderTargets } from './useReminderTargets';

/** Every item with its reminder, under the usage of the tier's limit. */
export const ItemList = memo(function ItemList(): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const navigation = useAppNavigation();
  const contentPadding = useContentPadding();
  const targets = useReminderTargets();
  const { usedCount: used, limit } = useReminderUsage();
  const isLimited = limit !== Infinity;
  const plansAction = {
    label: t('common:readOnly.action'),
    onPress: () => navigation.navigate('Plans', { reachedLimit: 'reminders' }),
  };

  return (
    <FlashList
      data={targets}
      CellRendererComponent={ListCell}
      keyExtractor={({ target }) => target.targetId}
      contentContainerStyle={contentPadding}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={
        <>
          <DeliveryStatus />
          {targets.length > 0 && (
            <SectionHeader
              title={t(isLimited ? 'usage.limited' : 'usage.unlimited', { used, limit })}
              action={isLimited ? plansAction : undefined}
            />
          )}
        </>
      }
      ListEmptyComponent={NoRemindersState}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === targets.length - 1}>
          <ReminderRow target={item.target} title={item.name} />
        </RowGroupItem>
      )}
    />
  );
});
