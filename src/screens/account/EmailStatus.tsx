import CloudOff from 'lucide-react-native/icons/cloud-off';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { useAction } from '@/hooks/useAction';
import { useStores } from '@/hooks/useStores';
import { uploadReminderRows } from '@/stores/account/uploadReminderRows';
import { addEmailChannel, listRemindersWithoutEmail } from '@/stores/reminders/reminderActions';

/** The one thing, if any, that keeps a signed-in user's reminders from arriving by email. */
export function EmailStatus({ onResubscribe }: { onResubscribe: () => void }): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  const stores = useStores();
  const { run } = useAction();
  const { upload, isUploadPending } = useStore(stores.account);
  const count = useStore(stores.reminders, () => listRemindersWithoutEmail(stores).length);

  if (upload?.isUnsubscribed) {
    return (
      <Banner
        icon={MailX}
        color="warning"
        message={t('status.unsubscribed')}
        action={{ label: t('status.resubscribe'), onPress: onResubscribe }}
      />
    );
  }
  if (isUploadPending) {
    return (
      <Banner
        icon={CloudOff}
        color="warning"
        message={t('status.pending')}
        action={{
          label: t('common:actions.retry'),
          onPress: () => void run(() => uploadReminderRows(stores)),
        }}
      />
    );
  }
  if (count === 0) return null;
  return (
    <Banner
      icon={MailPlus}
      message={t('status.withoutEmail', { number: count })}
      action={{
        label: t('status.addEmail'),
        onPress: () => void run(() => addEmailChannel(stores)),
      }}
    />
  );
}
