import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReminderUsage } from '@/components/reminders/useReminderUsage';
import { ListCell } from '@/components/ui/ListCell';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { useContentPadding } from '@/components/ui/Screen';
import { Footnote, SectionHeader } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { countDaysBetween, toLocalInstant, type IsoDate } from '@/domain/dates';
import { REMINDER_HOUR } from '@/domain/reminders/reminder';
import { useRelativeDay } from '@/hooks/useRelativeDay';
import { useFormat, useToday } from '@/hooks/useStores';
import { DeliveryStatus } from './DeliveryStatus';
import { NoRemindersState } from './NoRemindersState';
import { UpcomingRow } from './UpcomingRow';
import { useUpcomingEntries } from './useUpcomingEntries';

function DayHeader({ date }: { date: IsoDate }): ReactElement {
  const format = useFormat();
  const describeDay = useRelativeDay();
  const isNear = countDaysBetween(useToday(), date) <= 1;
  return (
    <SectionHeader
      title={isNear ? describeDay(date) : format.weekdayDate(date)}
      trailing={
        <Text variant="subtitle" color="textSecondary">
          {format.time(toLocalInstant(date, REMINDER_HOUR))}
        </Text>
      }
    />
  );
}

/** What will fire and when. */
export const UpcomingList = memo(function UpcomingList(): ReactElement {
  const { t } = useTranslation('reminders');
  const contentPadding = useContentPadding();
  const entries = useUpcomingEntries();
  const { readOnlyIds } = useReminderUsage();
  return (
    <FlashList
      data={entries}
      CellRendererComponent={ListCell}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      contentContainerStyle={contentPadding}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={DeliveryStatus}
      ListEmptyComponent={NoRemindersState}
      ListFooterComponent={entries.length > 0 ? <Footnote>{t('upcomingNote')}</Footnote> : null}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item }) =>
        item.type === 'day' ? (
          <DayHeader date={item.date} />
        ) : (
          <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            <UpcomingRow
              event={item.event}
              fireDate={item.date}
              isReadOnly={readOnlyIds.has(item.event.entry.targetId)}
            />
          </RowGroupItem>
        )
      }
    />
  );
});

const styles = StyleSheet.create({ footer: { marginTop: SPACING.lg } });
