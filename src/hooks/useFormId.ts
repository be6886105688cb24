import { useState } from 'react';
import { useStores } from './useStores';

/** Returns `existingId`, or a new id that lasts while the form is mounted. */
export function useFormId(existingId?: string): string {
  const { crypto } = useStores().services;
  const [newId] = useState(() => crypto.createId());
  return existingId ?? newId;
}
