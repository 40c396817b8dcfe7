export interface ChangeSource {
  /** Calls `listener` after each change. Returns a function that unsubscribes it. */
  onChange(listener: () => void): () => void;
}

export class ChangeEmitter implements ChangeSource {
  private readonly listeners = new Set<() => void>();

  onChange(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  protected emitChange(): void {
    for (const listener of this.listeners) listener();
  }
}
