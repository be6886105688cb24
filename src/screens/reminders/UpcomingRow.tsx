import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_APPEARANCES, REWARD_APPEARANCE } from '@/components/schedule/kindAppearance';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { HStack } from '@/components/ui/Stack';
import type { IsoDate } from '@/domain/dates';
import type { ReminderEvent } from '@/domain/reminders/reminderEvents';
import { useOpenScheduleEntry } from '@/hooks/useOpenScheduleEntry';
import { useFormat, useSetting, useStores } from '@/hooks/useStores';
import { describeEvent } from '@/stores/reminders/describeEvent';

const CHANNEL_ICONS = { push: Bell, email: Mail };

interface UpcomingRowProps {
  event: ReminderEvent;
  fireDate: IsoDate;
  /** A reminder beyond the tier's limit sends no email. */
  isReadOnly: boolean;
}

export function UpcomingRow({ event, fireDate, isReadOnly }: UpcomingRowProps): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const openEntry = useOpenScheduleEntry();
  const format = useFormat();
  const { i18n } = useStores();
  const canSendEmail = useSetting('email') !== null && !isReadOnly;
  const { entry, reminder } = event;
  const text = describeEvent({ i18n, format, isPreview: true }, event, fireDate);
  const channels = reminder.channels.filter((channel) => channel === 'push' || canSendEmail);
  const notSentLabel = entry.isDemo ? t('common:demo.badge') : t('notSent');
  const isSent = !entry.isDemo && channels.length > 0;
  const deliveryLabels = isSent ? channels.map((name) => t(`channels.${name}`)) : [notSentLabel];

  return (
    <Row
      {...(event.kind === 'expiry' ? REWARD_APPEARANCE : KIND_APPEARANCES[event.entry.kind])}
      title={entry.name}
      subtitle={text}
      aria-label={[entry.name, text, ...deliveryLabels].join(', ')}
      onPress={() => openEntry(entry)}
      trailing={
        isSent ? (
          <HStack>
            {channels.map((name) => (
              <Icon key={name} icon={CHANNEL_ICONS[name]} color="textSecondary" size={16} />
            ))}
          </HStack>
        ) : (
          <Badge label={notSentLabel} color="gray" />
        )
      }
    />
  );
}
