import { useState, type ReactElement } from 'react';
import { useSetting } from '@/hooks/useStores';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { SignedInStep } from './SignedInStep';

export function AccountScreen(): ReactElement {
  const signedInEmail = useSetting('email');
  const [enteredEmail, setEnteredEmail] = useState('');
  const [isAwaitingCode, setIsAwaitingCode] = useState(false);

  function handleCodeSent(email: string): void {
    setEnteredEmail(email);
    setIsAwaitingCode(true);
  }

  if (isAwaitingCode) {
    return <CodeStep email={enteredEmail} onClose={() => setIsAwaitingCode(false)} />;
  }
  return signedInEmail === null ? (
    <AddressStep initialEmail={enteredEmail} onCodeSent={handleCodeSent} />
  ) : (
    <SignedInStep email={signedInEmail} onCodeSent={handleCodeSent} />
  );
}
