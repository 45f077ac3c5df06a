import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Grid } from '@/components/ui/Grid';
import { Section } from '@/components/ui/Section';
import { FactTile } from '@/components/ui/ValueTiles';
import { useNow } from '@/hooks/useNow';
import type { Listing } from '@/lib/api/schema';
import { formatDayAndTime, formatDuration } from '@/lib/format/time';
import { formatShowingHours } from '@/lib/listing/hours';

interface ShowingInstructionsProps {
  listing: Listing;
}

/** The booking rules, while they apply, and the listing agent's instructions. */
export function ShowingInstructions({ listing }: ShowingInstructionsProps): ReactElement | null {
  const { t } = useTranslation('listing');
  const { unbookableReason, showingInstructions } = listing;
  if (unbookableReason && !showingInstructions) return null;

  return (
    <Section title={t('instructions.title')}>
      {!unbookableReason && <RuleTiles listing={listing} />}
      {Boolean(showingInstructions) && (
        <AppText selectable color="textSecondary">
          {showingInstructions}
        </AppText>
      )}
    </Section>
  );
}

function RuleTiles({ listing }: ShowingInstructionsProps): ReactElement {
  const { t } = useTranslation('listing');
  const nowMs = useNow();
  const { approvalMode, minNoticeMin, nextOpening, timeZone } = listing;
  // A listing from the offline cache can be days old.
  const isOpeningStale = nextOpening !== undefined && Date.parse(nextOpening) < nowMs;

  return (
    <Grid columnCount={2}>
      <FactTile label={t('instructions.approval')} value={t(`approval.${approvalMode}`)} />
      <FactTile label={t('instructions.hours')} value={formatShowingHours(listing)} />
      <FactTile
        label={t('instructions.notice')}
        value={minNoticeMin > 0 ? formatDuration(minNoticeMin) : t('instructions.noNotice')}
      />
      {!isOpeningStale && (
        <FactTile
          label={t('instructions.nextOpening')}
          value={
            nextOpening ? formatDayAndTime(nextOpening, timeZone) : t('instructions.noOpening')
          }
        />
      )}
    </Grid>
  );
}
