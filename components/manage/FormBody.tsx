import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { ActionButton } from '@/components/ui/ActionButton';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { ConsumedInsets } from '@/components/ui/ScreenInsets';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { getFieldErrors } from '@/lib/api/errors';

/** Their messages, such as "This is required.", do not say which field they are about. */
const TEXT_FIELD_NAMES = ['name', 'phone', 'email', 'reason'] as const;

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
      <ActionBar notice={<SubmitError error={error} onRetry={onSubmit} />}>
        <ActionButton isWrite label={submitLabel} isLoading={isPending} onPress={onSubmit} />
      </ActionBar>
      <DiscardGuard {...guardProps} />
    </>
  );
}

interface SubmitErrorProps {
  error: Error | null;
  onRetry: () => void;
}

function SubmitError({ error, onRetry }: SubmitErrorProps): ReactElement {
  const { t } = useTranslation('manage');
  const fieldErrors = getFieldErrors(error);
  const fieldName = TEXT_FIELD_NAMES.find((name) => name in fieldErrors);
  const message = fieldName && fieldErrors[fieldName];
  if (!fieldName || !message) return <ErrorNotice error={error} onRetry={onRetry} />;
  return (
    <Notice
      tone="error"
      icon={CircleAlert}
      title={t(`invalidField.${fieldName}`)}
      message={message}
    />
  );
}
