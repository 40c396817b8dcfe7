/** A photo session is in progress from a `view` until the next `session`, which may never come. */
export type ActivityEvent =
  /** A guest started the booth's flow. */
  | { type: 'view' }
  /** A guest completed it. */
  | { type: 'session' }
  /** A job was submitted to the printer. `file` is the name or path of the printed photo. */
  | { type: 'print'; copies: number; file?: string };

/** What guests do at the booth, whichever software reports it. */
export class BoothActivity {
  private readonly listeners = new Set<(event: ActivityEvent) => void>();
  private lastEvent: ActivityEvent | null = null;

  getLastEvent(): ActivityEvent | null {
    return this.lastEvent;
  }

  /** Calls `listener` with each event. Returns a function that unsubscribes it. */
  onEvent(listener: (event: ActivityEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitEvent(event: ActivityEvent): void {
    this.lastEvent = event;
    for (const listener of this.listeners) listener(event);
  }
}
