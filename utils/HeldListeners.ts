import type { Cancel } from '@/unit/Clock';
import { Listeners } from '@/unit/Listeners';

/** For an event that launches the app: the latest one is held until somebody listens. */
export class HeldListeners<Value> extends Listeners<Value> {
  private held: Value[] = [];

  override add(listener: (value: Value) => void): Cancel {
    const cancel = super.add(listener);
    for (const value of this.held.splice(0)) listener(value);
    return cancel;
  }

  override emit(value: Value): void {
    if (this.size === 0) this.held = [value];
    else super.emit(value);
  }
}
