import { createStore, type StoreApi } from 'zustand/vanilla';
import { describeError } from '@/i18n/describeError';
import type { CoreStores } from '@/stores/createStores';

export interface Toast {
  message: string;
  tone?: 'success' | 'error' | 'info';
  undo?: () => Promise<unknown>;
}

export function createToastStore(): StoreApi<{ toast: Toast | null }> {
  return createStore<{ toast: Toast | null }>(() => ({ toast: null }));
}

/** Replaces the visible toast. */
export function showToast({ toasts }: CoreStores, toast: Toast): void {
  toasts.setState({ toast });
}

export function showErrorToast(stores: CoreStores, error: unknown): void {
  showToast(stores, { message: describeError(stores.i18n, error), tone: 'error' });
}

export function dismissToast({ toasts }: CoreStores): void {
  toasts.setState({ toast: null });
}

/** Shows `toast` once no other is visible, so that it does not take away an Undo. */
export function queueToast(stores: CoreStores, toast: Toast): void {
  if (!stores.toasts.getState().toast) return showToast(stores, toast);
  const unsubscribe = stores.toasts.subscribe(() => {
    if (stores.toasts.getState().toast) return;
    unsubscribe();
    showToast(stores, toast);
  });
}
