import { useRef, useState } from 'react';

import { showErrorToast } from '@/components/ui/toast';

/**
 * Runs `action` at most once at a time. A returned promise sets `isPending` until it settles,
 * and its rejection is shown as an error toast.
 */
export function useAsyncAction(action: () => unknown): { run: () => void; isPending: boolean } {
  const [isPending, setIsPending] = useState(false);
  // State updates after a render, which is too late for two presses in the same frame.
  const isRunning = useRef(false);

  function run() {
    if (isRunning.current) {
      return;
    }
    const result = action();
    if (!(result instanceof Promise)) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    void result.catch(showErrorToast).finally(() => {
      isRunning.current = false;
      setIsPending(false);
    });
  }

  return { run, isPending };
}
