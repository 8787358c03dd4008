import { useRef, useState } from 'react';

import { playSuccessHaptic } from '@/components/ui/haptics';

/** Runs the one write that completes a screen. Calls during it, or after it succeeds, are ignored. */
export function useCommit() {
  const phaseRef = useRef<'idle' | 'writing' | 'committed'>('idle');
  const [hasFailed, setHasFailed] = useState(false);

  async function commitWrite(write: () => Promise<unknown>, onSuccess?: () => void): Promise<void> {
    if (phaseRef.current !== 'idle') return;
    phaseRef.current = 'writing';
    setHasFailed(false);
    try {
      await write();
    } catch {
      phaseRef.current = 'idle';
      setHasFailed(true);
      return;
    }
    phaseRef.current = 'committed';
    playSuccessHaptic();
    onSuccess?.();
  }

  return { commitWrite, hasFailed, hasCommitted: () => phaseRef.current === 'committed' };
}
