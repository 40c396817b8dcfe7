import type { Observer } from '../../../src/services/subscription';

/** A value with listeners, which get the current one when they subscribe. */
export class FakeSource<Data> {
  readonly observers = new Set<Observer<Data>>();
  /** While false, listeners get nothing, as with an unreachable server. */
  isDelivering = true;

  constructor(public data: Data) {}

  subscribe(observer: Observer<Data>) {
    this.observers.add(observer);
    queueMicrotask(() => this.isDelivering && observer.onData(this.data, true));
    return () => void this.observers.delete(observer);
  }

  select<Selected>(selectData: (data: Data) => Selected, observer: Observer<Selected>) {
    return this.subscribe({
      ...observer,
      onData: (data, isLive) => observer.onData(selectData(data), isLive),
    });
  }

  listen(onChange: (data: Data) => void) {
    return this.subscribe({ onData: onChange, onError: () => {} });
  }

  emit(data = this.data) {
    this.data = data;
    if (this.isDelivering) for (const observer of [...this.observers]) observer.onData(data, true);
  }

  fail(error: Error) {
    for (const observer of this.observers) observer.onError(error);
    this.observers.clear();
  }
}
