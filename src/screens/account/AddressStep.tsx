import { emailAddressSchema } from '@duemap/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { RowGroup } from '@/components/ui/RowGroup';
import { useStores } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { requestSignInCode } from '@/stores/account/accountActions';
import { Disclosure } from './Disclosure';
import { ErrorBanner } from './ErrorBanner';
import { StepHeading } from './StepHeading';
import { useServerAction } from './useServerAction';

const formSchema = z.object({
  email: z
    .string()
    .refine((text) => emailAddressSchema.safeParse(text).success, 'account:errors.address')
    .pipe(emailAddressSchema),
});

interface AddressStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function AddressStep({ initialEmail, onCodeSent }: AddressStepProps): ReactElement {
  const { t } = useTranslation('account');
  const stores = useStores();
  const form = useZodForm(formSchema, { email: initialEmail });
  const { run, isRunning, errorMessage } = useServerAction();

  const submitForm = form.handleSubmit(async ({ email }) => {
    await requestSignInCode(stores, email);
    onCodeSent(email);
  });

  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <Button label={t('address.send')} isBusy={isRunning} onPress={() => run(submitForm)} />
    </>
  );

  return (
    <StackScreen title={t('title')} footer={footer}>
      <StepHeading title={t('address.heading')} message={t('address.message')} />
      <RowGroup>
        <TextField
          control={form.control}
          name="email"
          label={t('address.label')}
          placeholder={t('address.placeholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => run(submitForm)}
        />
      </RowGroup>
      <Disclosure />
    </StackScreen>
  );
}
