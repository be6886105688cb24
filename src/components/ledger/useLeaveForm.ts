import { useEffect, useState } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Returns a function that closes a form whose record was deleted, without asking about its edits. */
export function useLeaveForm(form: { reset(): void }): () => void {
  const navigation = useAppNavigation();
  const [isLeaving, setIsLeaving] = useState(false);

  // Leaving waits for the render in which the form is no longer dirty.
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  return () => {
    form.reset();
    setIsLeaving(true);
  };
}
