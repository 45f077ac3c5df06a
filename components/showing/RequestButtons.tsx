import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Grid } from '@/components/ui/Grid';
import { useApproveShowingMutation } from '@/hooks/useShowingActions';

import { ApprovalButton } from './ApprovalButton';
import type { ShowingActionProps } from './useShowingSheets';

interface RequestButtonsProps extends ShowingActionProps {
  isCompact?: boolean;
}

/** The listing agent's two answers to a request. */
export function RequestButtons({
  showing,
  onOpenSheet,
  isCompact,
}: RequestButtonsProps): ReactElement {
  const { t } = useTranslation('showing');
  const approveMutation = useApproveShowingMutation(showing.id);
  return (
    <Grid gap={isCompact ? 'sm' : 'md'}>
      <ActionButton
        isWrite
        isCompact={isCompact}
        variant="outlined"
        label={t('actions.decline')}
        disabled={approveMutation.isPending}
        onPress={() => onOpenSheet('decline', showing)}
      />
      <ApprovalButton
        isCompact={isCompact}
        label={t('actions.approve')}
        subject={showing}
        mutation={approveMutation}
      />
    </Grid>
  );
}
