import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

interface DraftState<Draft> {
  draft: Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  hasChanges: boolean;
}

/** The values of a form with several fields. Only the first `initialValue` is used. */
export function useFormDraft<Draft extends object>(initialValue: Draft): DraftState<Draft> {
  const [initialDraft] = useState(initialValue);
  const [draft, setDraft] = useState(initialValue);
  return {
    draft,
    updateDraft: (changes) => setDraft((previous) => ({ ...previous, ...changes })),
    hasChanges: hashKey([draft]) !== hashKey([initialDraft]),
  };
}
