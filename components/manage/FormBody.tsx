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
import type { ApiMutation } from '@/hooks/useApiMutation';

interface FormBodyProps {
  submitLabel: string;
  onSubmit: () => void;
  mutation: Pick<ApiMutation<unknown>, 'isPending' | 'error' | 'formError'>;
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
  mutation,
  children,
  ...guardProps
}: FormBodyProps): ReactElement {
  const { t } = useTranslation('manage');
  const { isPending, error, formError } = mutation;
  // The invalid field can be scrolled out of view.
  const notice =
    error && !formError ? (
      <Notice tone="error" icon={CircleAlert} message={t('invalidField')} />
    ) : (
      <ErrorNotice error={formError} onRetry={onSubmit} />
    );

  return (
    <>
      <ConsumedInsets bottom>
        <ScrollContent>{children}</ScrollContent>
      </ConsumedInsets>
      <ActionBar notice={notice}>
        <ActionButton isWrite label={submitLabel} isLoading={isPending} onPress={onSubmit} />
      </ActionBar>
      <DiscardGuard {...guardProps} />
    </>
  );
}
