import { useState } from 'react';

interface Submission {
  status: 'idle' | 'pending' | 'failed';
  submit: () => void;
}

/** Tracks a dialog's write. `performWrite` resolves to false on failure. */
export function useSubmission(
  performWrite: () => Promise<boolean>,
  onSuccess: () => void,
): Submission {
  const [status, setStatus] = useState<Submission['status']>('idle');
  return {
    status,
    submit() {
      setStatus('pending');
      void performWrite().then((isWritten) => (isWritten ? onSuccess() : setStatus('failed')));
    },
  };
}
