import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

interface AddButtonProps {
  /** Names what is added, such as "Add card". */
  accessibilityLabel: string;
  onPress: () => void;
}

/** The accent pill in a tab's header. */
export function AddButton(props: AddButtonProps): ReactElement {
  const { t } = useTranslation();
  return <Button {...props} label={t('actions.add')} icon={Plus} isCompact />;
}
