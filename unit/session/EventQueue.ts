import { Listeners } from '../Listeners';

/** An event that a listener causes waits its turn, so that everyone hears the true order. */
export class EventQueue<Event> extends Listeners<Event> {
  private readonly waiting: Event[] = [];
  private emitting = false;

  override emit(...events: Event[]): void {
    this.waiting.push(...events);
    if (this.emitting) return;
    this.emitting = true;
    try {
      while (this.waiting.length > 0) super.emit(this.waiting.shift()!);
    } finally {
      this.emitting = false;
    }
  }
}
