import type { Unsubscribe } from '../../src/services/serviceDependencies';

/** A source of events that a test emits. */
export class FakeMonitor<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(value: Value): void {
    [...this.listeners].forEach(listener => listener(value));
  }
}

/** Also reports the current state to each new subscriber, as NetInfo does. */
export class FakeNetworkMonitor extends FakeMonitor<boolean> {
  private isOnline = true;

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return super.subscribe(listener);
  }

  emit(isOnline: boolean): void {
    this.isOnline = isOnline;
    super.emit(isOnline);
  }
}
