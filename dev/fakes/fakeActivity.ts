import type { ActivityMonitor } from '@/services/system';

export class FakeActivityMonitor implements ActivityMonitor {
  private readonly foregroundListeners = new Set<() => void>();
  private readonly reconnectListeners = new Set<() => void>();

  onForeground(listener: () => void): () => void {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  onReconnect(listener: () => void): () => void {
    this.reconnectListeners.add(listener);
    return () => this.reconnectListeners.delete(listener);
  }

  emitForeground(): void {
    for (const listener of this.foregroundListeners) listener();
  }

  emitReconnect(): void {
    for (const listener of this.reconnectListeners) listener();
  }
}
