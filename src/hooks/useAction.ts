import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { playErrorHaptic } from '../services/haptics';
import { withTimeout } from '../services/withTimeout';

export interface Action<Input, Result = unknown> {
  /** Does nothing while a run is in progress. `onSuccess` is skipped after an unmount. */
  run(input: Input, onSuccess?: (result: Result) => void): void;
  isRunning: boolean;
  error: Error | null;
  /** Clears `error`. */
  reset(): void;
}

/** Wraps a write with progress, a timeout and protection from a double tap. */
export function useAction<Input = void, Result = unknown>(
  perform: (input: Input) => Promise<Result>,
  timeoutMs?: number,
): Action<Input, Result> {
  // State updates too late to stop a second tap in the same frame.
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    mutationFn: (input: Input) => withTimeout(perform(input), timeoutMs),
    onError: playErrorHaptic,
    onSettled() {
      isRunningRef.current = false;
    },
  });

  return {
    run(input, onSuccess) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      mutation.mutate(input, { onSuccess: (result) => onSuccess?.(result) });
    },
    isRunning: mutation.isPending,
    error: mutation.error,
    reset() {
      if (!isRunningRef.current) mutation.reset();
    },
  };
}
