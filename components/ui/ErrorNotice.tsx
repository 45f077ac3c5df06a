import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isRetryable } from '@/lib/api/errors';

import { Notice } from './Notice';

interface ErrorNoticeProps {
  /** Nothing is rendered without an error. */
  error: Error | null | undefined;
  /** Offered only if repeating the same request can succeed, as after a timeout. */
  onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const action =
    onRetry && isRetryable(error)
      ? { label: t('retry'), onPress: onRetry, isWrite: true }
      : undefined;
  return (
    <Notice tone="error" icon={CircleAlert} message={getErrorMessage(error)} action={action} />
  );
}
