import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Grid } from '@/components/ui/Grid';
import { useDecideProposalMutation } from '@/hooks/useShowingActions';
import type { Proposal, Showing } from '@/lib/api/schema';
import { isActionAllowed } from '@/lib/showing/state';

import { ApprovalButton } from './ApprovalButton';

export interface ProposalProps {
  showing: Showing;
  proposal: Proposal;
}

export function ProposalButtons({ showing, proposal }: ProposalProps): ReactElement {
  const { t } = useTranslation('showing');
  const acceptMutation = useDecideProposalMutation(showing.id, 'yes');
  // The proposer's "no" withdraws the proposal, and the other agent's declines it.
  const rejectMutation = useDecideProposalMutation(showing.id, 'no');
  const canWithdraw = isActionAllowed(showing, 'withdrawProposal');
  return (
    <Grid>
      {(canWithdraw || isActionAllowed(showing, 'declineProposal')) && (
        <ActionButton
          isWrite
          isCompact
          variant="outlined"
          label={t(canWithdraw ? 'proposal.withdraw' : 'proposal.decline')}
          aria-label={t(canWithdraw ? 'proposal.withdraw' : 'proposal.declineLabel')}
          disabled={acceptMutation.isPending}
          isLoading={rejectMutation.isPending}
          onPress={() => rejectMutation.mutate({ expectedStart: proposal.start })}
        />
      )}
      {isActionAllowed(showing, 'acceptProposal') && (
        <ApprovalButton
          isCompact
          label={t('proposal.accept')}
          aria-label={t('proposal.acceptLabel')}
          subject={{ ...proposal, listing: showing.listing }}
          mutation={acceptMutation}
        />
      )}
    </Grid>
  );
}
