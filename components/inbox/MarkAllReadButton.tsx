import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { useMarkReadMutation, useUnreadCountQuery } from '@/hooks/useInbox';
import { useIsOperator } from '@/lib/stores/session';

export function MarkAllReadButton(): ReactElement | null {
  const { t } = useTranslation('inbox');
  const isOperator = useIsOperator();
  const unreadCount = useUnreadCountQuery().data?.count ?? 0;
  const mutation = useMarkReadMutation('toast');
  if (unreadCount === 0 || isOperator) return null;
  return (
    <ActionButton
      isWrite
      isCompact
      variant="text"
      label={t('markAllRead')}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate({})}
    />
  );
}
