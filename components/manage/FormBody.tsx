import type { ReactElement, ReactNode } from 'react';

import { ActionBar } from '@/components/ui/ActionBar';
import { ActionButton } from '@/components/ui/ActionButton';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ConsumedInsets } from '@/components/ui/ScreenInsets';
import { ScrollContent } from '@/components/ui/ScrollContent';

interface FormBodyProps {
  submitLabel: string;
  onSubmit: () => void;
  isPending: boolean;
  /** Shown above the button. A form whose fields can scroll out of view passes field errors too. */
  error: Error | null;
  hasChanges: boolean;
  /** Leaves the screen, by calling `onSaved` if it is set. */
  isSaved: boolean;
  onSaved?: () => void;
  children: ReactNode;
}

/** Scrolling fields above a pinned submit button, with a question before changes are discarded. */
export function FormBody({
  submitLabel,
  onSubmit,
  isPending,
  error,
  children,
  ...guardProps
}: FormBodyProps): ReactElement {
  return (
    <>
      <ConsumedInsets bottom>
        <ScrollContent>{children}</ScrollContent>
      </ConsumedInsets>
      <ActionBar notice={<ErrorNotice error={error} onRetry={onSubmit} />}>
        <ActionButton isWrite label={submitLabel} isLoading={isPending} onPress={onSubmit} />
      </ActionBar>
      <DiscardGuard {...guardProps} />
    </>
  );
}
