import type { Cancel } from './Clock';

export class Listeners<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  get size(): number {
    return this.listeners.size;
  }

  add(listener: (value: Value) => void): Cancel {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(value: Value): void {
    for (const listener of [...this.listeners]) {
      if (this.listeners.has(listener)) listener(value);
    }
  }
}
