import { useRef, useState } from 'react';

import { playSuccessHaptic } from '@/components/ui/haptics';

/** Runs the one write that completes a screen. Calls during it, or after it succeeds, are ignored. */
export function useCommit() {
  const hasStartedRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function commit(write: () => Promise<unknown>, onSuccess?: () => void): Promise<void> {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    setHasFailed(false);
    try {
      await write();
    } catch {
      hasStartedRef.current = false;
      setHasFailed(true);
      return;
    }
    playSuccessHaptic();
    onSuccess?.();
  }

  return { commit, hasFailed, hasCommitStarted: () => hasStartedRef.current };
}
