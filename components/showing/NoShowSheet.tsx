import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useMarkNoShowMutation } from '@/hooks/useShowingActions';

import type { ShowingSheetProps } from './sheetProps';

export function NoShowSheet({ showing, onClose }: ShowingSheetProps): ReactElement {
  const { t } = useTranslation('showing');
  const mutation = useMarkNoShowMutation(showing.id);

  function submitNoShow(): void {
    mutation.mutate(undefined, { onSuccess: onClose });
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('noShow.title')}
      message={t('noShow.message')}
      confirmLabel={t('noShow.confirm')}
      isDestructive
      isLoading={mutation.isPending}
      onConfirm={submitNoShow}
    >
      <ErrorNotice error={mutation.error} onRetry={submitNoShow} />
    </ConfirmSheet>
  );
}
