import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column } from '@/components/ui/Flex';
import type { ApiMutation } from '@/hooks/useApiMutation';
import type { BlockedTime, BlockedTimeInput, Showing } from '@/lib/api/schema';

import { OverlapCard } from './OverlapCard';

interface OverlapSheetProps {
  block: BlockedTimeInput;
  showings: Showing[];
  mutation: ApiMutation<BlockedTime, BlockedTimeInput>;
  onClose: () => void;
}

/** Saves `block` with a decision for each showing that it overlaps. Keeping is the default. */
export function OverlapSheet({
  block,
  showings,
  mutation,
  onClose,
}: OverlapSheetProps): ReactElement {
  const { t } = useTranslation('manage');
  const [cancelShowingIds, setCancelShowingIds] = useState<string[]>([]);
  const cancelCount = cancelShowingIds.length;
  const isCancellingAll = cancelCount === showings.length;

  function setCancellation(showingId: string, shouldCancel: boolean): void {
    setCancelShowingIds((ids) => {
      const otherIds = ids.filter((id) => id !== showingId);
      return shouldCancel ? [...otherIds, showingId] : otherIds;
    });
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('overlap.title', { count: showings.length })}
      message={t('overlap.message')}
      confirmLabel={
        cancelCount > 0
          ? t('overlap.submitCancelling', { count: cancelCount })
          : t('overlap.submitKeeping', { count: showings.length })
      }
      cancelLabel={t('overlap.changeTime')}
      isDestructive={cancelCount > 0}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate({ ...block, cancelShowingIds }, { onSuccess: onClose })}
    >
      <Column gap="sm">
        {showings.map((showing) => (
          <OverlapCard
            key={showing.id}
            showing={showing}
            shouldCancel={cancelShowingIds.includes(showing.id)}
            onChange={(shouldCancel) => setCancellation(showing.id, shouldCancel)}
          />
        ))}
        {showings.length > 1 && (
          <ActionButton
            isCompact
            variant="text"
            label={t(isCancellingAll ? 'overlap.keepAll' : 'overlap.cancelAll')}
            onPress={() => setCancelShowingIds(isCancellingAll ? [] : showings.map(({ id }) => id))}
          />
        )}
      </Column>
      <ErrorNotice error={mutation.error} />
    </ConfirmSheet>
  );
}
