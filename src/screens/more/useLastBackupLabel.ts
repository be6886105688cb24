import { useTranslation } from 'react-i18next';
import { toLocalDate } from '@/domain/dates';
import { useFormat, useSetting } from '@/hooks/useStores';

export function useLastBackupLabel(): string {
  const { t } = useTranslation('privacy');
  const format = useFormat();
  const lastBackupAt = useSetting('lastBackupAt');
  if (lastBackupAt === null) return t('backup.never');
  return t('backup.last', { date: format.date(toLocalDate(new Date(lastBackupAt))) });
}
