import { useEffect, useState } from 'react';
import { useStores } from '@/hooks/useStores';
import {
  previewImport,
  type ImportPreview,
  type ImportRequest,
} from '@/stores/statementImport/previewImport';
import { showErrorToast } from '@/stores/toasts/toastStore';

interface PreviewState {
  /** The latest finished preview. It stays on screen while the next one is prepared. */
  preview: ImportPreview | null;
  /** From 0 to 1 while `request` is being prepared, and otherwise `null`. */
  progress: number | null;
}

/** Prepares the preview of `request`, which the caller memoizes. */
export function useImportPreview(request: ImportRequest | null): PreviewState {
  const stores = useStores();
  const [result, setResult] = useState<{ request: ImportRequest; preview: ImportPreview | null }>();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (!request) return undefined;
    let isCurrent = true;

    async function preparePreview(currentRequest: ImportRequest): Promise<void> {
      const preview = await previewImport(stores, currentRequest, (ratio) => {
        if (isCurrent) setProgress(ratio);
      }).catch((error: unknown) => {
        showErrorToast(stores, error);
        return null;
      });
      if (!isCurrent) return;
      setResult({ request: currentRequest, preview });
      setProgress(0);
    }

    // The timer lets the tap that changed the request render before a long file is parsed.
    const timer = setTimeout(() => void preparePreview(request));
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [stores, request]);

  const isPreparing = request !== null && result?.request !== request;
  return { preview: result?.preview ?? null, progress: isPreparing ? progress : null };
}
