import { useRef, useState } from 'react';

import { describeError } from '../../core/common/errors';

interface ServerCall {
  readonly isPending: boolean;
  /** The failure of the last call, in the user's words. */
  readonly error: string | undefined;
  /** Ignored while a call is pending, so that a double submit cannot spend a code twice. */
  startCall(call: () => Promise<unknown>): void;
  clearError(): void;
}

/** Tracks a call whose failure is shown beside its control. */
export function useServerCall(): ServerCall {
  const [state, setState] = useState<{ isPending: boolean; error?: string }>({ isPending: false });
  const isPendingRef = useRef(false);

  function endCall(error?: string): void {
    isPendingRef.current = false;
    setState({ isPending: false, error });
  }

  return {
    isPending: state.isPending,
    error: state.error,
    startCall(call) {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      setState({ isPending: true });
      call().then(
        () => endCall(),
        (error: unknown) => endCall(describeError(error)),
      );
    },
    clearError: () => setState(({ isPending }) => ({ isPending })),
  };
}
