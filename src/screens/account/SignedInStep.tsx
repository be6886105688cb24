import Bell from 'lucide-react-native/icons/bell';
import LogOut from 'lucide-react-native/icons/log-out';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useStores';
import { requestSignInCode } from '@/stores/account/accountActions';
import { Disclosure } from './Disclosure';
import { EmailStatus } from './EmailStatus';
import { EndSessionSheet, type SessionAction } from './EndSessionSheet';
import { ErrorBanner } from './ErrorBanner';
import { useServerAction } from './useServerAction';

interface SignedInStepProps {
  email: string;
  onCodeSent: (email: string) => void;
}

export function SignedInStep({ email, onCodeSent }: SignedInStepProps): ReactElement {
  const { t } = useTranslation('account');
  const stores = useStores();
  const navigation = useAppNavigation();
  const { run, errorMessage } = useServerAction();
  const [sessionAction, setSessionAction] = useState<SessionAction | null>(null);

  async function resubscribe(): Promise<void> {
    await requestSignInCode(stores, email);
    onCodeSent(email);
  }

  return (
    <StackScreen title={t('title')}>
      <Card tint="accent">
        <HStack gap="md">
          <IconTile icon={MailCheck} size={48} />
          <VStack gap="none" isFlexible>
            <Text variant="subtitle" color="textSecondary">
              {t('signedInAs')}
            </Text>
            <Text variant="title">{email}</Text>
          </VStack>
        </HStack>
      </Card>
      <EmailStatus onResubscribe={() => run(resubscribe)} />
      <ErrorBanner message={errorMessage} />
      <RowGroup>
        <Row
          icon={Bell}
          title={t('chooseItems')}
          showsChevron
          onPress={() => navigation.navigate('Reminders', { view: 'items' }, { pop: true })}
        />
      </RowGroup>
      <Disclosure />
      <RowGroup>
        <Row
          icon={LogOut}
          iconColor="gray"
          title={t('signOut.label')}
          onPress={() => setSessionAction('signOut')}
        />
        <Row
          icon={Trash}
          iconColor="negative"
          title={t('deleteAccount.label')}
          titleColor="negative"
          onPress={() => setSessionAction('deleteAccount')}
        />
      </RowGroup>
      {sessionAction && (
        <EndSessionSheet action={sessionAction} onClose={() => setSessionAction(null)} />
      )}
    </StackScreen>
  );
}
