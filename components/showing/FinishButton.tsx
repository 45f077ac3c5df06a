import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { useFinishShowingMutation } from '@/hooks/useShowingActions';

interface FinishButtonProps extends Pick<
  ComponentProps<typeof ActionButton>,
  'variant' | 'icon' | 'isCompact' | 'style'
> {
  showingId: string;
}

/** Notifies the household that the showing is over. */
export function FinishButton({ showingId, ...buttonProps }: FinishButtonProps): ReactElement {
  const { t } = useTranslation('showing');
  const mutation = useFinishShowingMutation(showingId);
  return (
    <ActionButton
      {...buttonProps}
      isWrite
      label={t('actions.finish')}
      isLoading={mutation.isPending}
      onPress={mutation.mutate}
    />
  );
}
