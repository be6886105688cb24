import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@duemap/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { HStack } from '@/components/ui/Stack';
import { useStores } from '@/hooks/useStores';
import { requestSignInCode, signIn } from '@/stores/account/accountActions';
import { showToast } from '@/stores/toasts/toastStore';
import { CodeInput } from './CodeInput';
import { ErrorBanner } from './ErrorBanner';
import { StepHeading } from './StepHeading';
import { useServerAction } from './useServerAction';

interface CodeStepProps {
  email: string;
  /** Called after a sign-in, and when the user leaves the step. */
  onClose: () => void;
}

export function CodeStep({ email, onClose }: CodeStepProps): ReactElement {
  const { t } = useTranslation('account');
  const stores = useStores();
  const { run, isRunning, errorMessage } = useServerAction();
  const [code, setCode] = useState('');
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;

  async function verifyCode(enteredCode: string): Promise<void> {
    await signIn(stores, { email, code: enteredCode });
    onClose();
  }

  function handleChange(enteredCode: string): void {
    setCode(enteredCode);
    // A seventh digit leaves the code unchanged, and must not use up an attempt.
    if (enteredCode.length === SIGN_IN_CODE_LENGTH && enteredCode !== code) {
      run(() => verifyCode(enteredCode));
    }
  }

  async function resendCode(): Promise<void> {
    await requestSignInCode(stores, email);
    setCode('');
    showToast(stores, { message: t('code.resent') });
  }

  const footer = (
    <Button
      label={t('code.verify')}
      isBusy={isRunning}
      isDisabled={!isComplete}
      onPress={() => run(() => verifyCode(code))}
    />
  );

  return (
    <StackScreen title={t('title')} footer={footer}>
      <StepHeading
        title={t('code.heading')}
        message={t('code.message', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      />
      <CodeInput
        code={code}
        hasError={isComplete && errorMessage !== null}
        onChange={handleChange}
      />
      <ErrorBanner message={errorMessage} />
      <HStack wraps>
        <Button
          label={t('code.resend')}
          variant="secondary"
          isCompact
          style={styles.button}
          onPress={() => run(resendCode)}
        />
        <Button
          label={t('code.changeAddress')}
          variant="secondary"
          isCompact
          style={styles.button}
          onPress={onClose}
        />
      </HStack>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
