import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/ui/Grid';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { Notice } from '@/components/ui/Notice';
import { RADII } from '@/constants/theme';
import { hasAccessNotes } from '@/lib/showing/accessNotes';
import { useIsOperator } from '@/lib/stores/session';

import { AccessNotesCard } from './AccessNotesCard';
import { ProposalCard } from './ProposalCard';
import { ShowingAgents } from './ShowingAgents';
import { ShowingMenu } from './ShowingMenu';
import { ShowingNotices } from './ShowingNotices';
import { ShowingProgress } from './ShowingProgress';
import { ShowingShortcuts } from './ShowingShortcuts';
import { ShowingSummaryCard } from './ShowingSummaryCard';
import type { ShowingActionProps } from './useShowingSheets';

/** The scrolling content of Showing detail. */
export function ShowingDetails({ showing, onOpenSheet }: ShowingActionProps): ReactElement {
  const { t } = useTranslation('showing');
  const isOperator = useIsOperator();
  return (
    <>
      <ShowingSummaryCard showing={showing} />
      <ShowingNotices showing={showing} />
      {showing.proposal && <ProposalCard showing={showing} proposal={showing.proposal} />}
      {hasAccessNotes(showing) && <AccessNotesCard showing={showing} />}
      {showing.status === 'requested' && showing.isShowingAgent && !isOperator && (
        <Notice icon={KeyRound} message={t('accessNotes.afterConfirmation')} />
      )}
      <ShowingShortcuts showing={showing} onOpenSheet={onOpenSheet} />
      <ShowingProgress showing={showing} />
      <ShowingMenu showing={showing} onOpenSheet={onOpenSheet} />
      <ShowingAgents showing={showing} />
    </>
  );
}

export function ShowingDetailsPlaceholder(): ReactElement {
  return (
    <LoadingPlaceholder>
      <PlaceholderBlock height={250} radius={RADII.card} />
      <Grid>
        <PlaceholderBlock height={62} />
        <PlaceholderBlock height={62} />
        <PlaceholderBlock height={62} />
      </Grid>
      <PlaceholderBlock width={88} height={18} />
      <PlaceholderBlock height={128} radius={RADII.card} />
    </LoadingPlaceholder>
  );
}
