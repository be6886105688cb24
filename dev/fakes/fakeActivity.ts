import type { ActivityMonitor } from '@/services/system';

type ActivityEvent = 'foreground' | 'background' | 'reconnect';

export class FakeActivityMonitor implements ActivityMonitor {
  private readonly subscriptions = new Set<{ event: ActivityEvent; listener: () => void }>();

  onForeground(listener: () => void): () => void {
    return this.subscribe('foreground', listener);
  }

  onBackground(listener: () => void): () => void {
    return this.subscribe('background', listener);
  }

  onReconnect(listener: () => void): () => void {
    return this.subscribe('reconnect', listener);
  }

  emitForeground(): void {
    this.emit('foreground');
  }

  emitBackground(): void {
    this.emit('background');
  }

  emitReconnect(): void {
    this.emit('reconnect');
  }

  private subscribe(event: ActivityEvent, listener: () => void): () => void {
    const subscription = { event, listener };
    this.subscriptions.add(subscription);
    return () => this.subscriptions.delete(subscription);
  }

  private emit(emittedEvent: ActivityEvent): void {
    for (const { event, listener } of [...this.subscriptions]) {
      if (event === emittedEvent) listener();
    }
  }
}
