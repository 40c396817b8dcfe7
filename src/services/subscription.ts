export type Unsubscribe = () => void;

export interface Observer<Data> {
  /** `isLive` is false while the connection to the server is interrupted. */
  onData(data: Data, isLive: boolean): void;
  /** Ends the subscription. */
  onError(error: Error): void;
}

export type WithId<Data> = Data & { id: string };

/** A collection by document ID. An unchanged document keeps its identity between snapshots. */
export type DocumentMap<Data> = Record<string, WithId<Data>>;
