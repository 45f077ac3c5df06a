import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ShowingStatusChip } from '@/components/showing/ShowingStatusChip';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { StatisticTile } from '@/components/ui/ValueTiles';
import type { AnonymousShowing, ListingActivity } from '@/lib/api/schema';
import { formatDay, formatTimeRange } from '@/lib/format/time';

import { ExpandableSection } from './ExpandableSection';
import { FeedbackSummary } from './FeedbackSummary';
import { OutcomeTotals } from './OutcomeTotals';
import { ShowingsChart } from './ShowingsChart';

const HEADLINE_TOTALS = ['completed', 'upcoming', 'feedback'] as const;

interface ActivityReportProps {
  activity: ListingActivity;
  /** Shown below the comments, if there is any feedback. */
  feedbackFooter?: ReactNode;
}

/** A listing's showings and feedback. The server filters `activity` for the agent or the seller. */
export function ActivityReport({ activity, feedbackFooter }: ActivityReportProps): ReactElement {
  const { t } = useTranslation('portal');
  const { listing, totals } = activity;

  function renderShowing(showing: AnonymousShowing): ReactElement {
    return (
      <Card key={showing.id} accessible>
        <Row wrap justify="space-between">
          <Column style={styles.time}>
            <AppText variant="bodyStrong">{formatDay(showing.start, listing.timeZone)}</AppText>
            <AppText variant="detail" color="textTertiary">
              {formatTimeRange(showing, listing.timeZone)}
            </AppText>
          </Column>
          <Column>
            <ShowingStatusChip status={showing.status} isNoShow={showing.isNoShow} />
          </Column>
        </Row>
      </Card>
    );
  }

  return (
    <Column gap="xl">
      <Column gap="md">
        <Grid>
          {HEADLINE_TOTALS.map((name) => (
            <StatisticTile key={name} label={t(`totals.${name}`)} value={totals[name]} />
          ))}
        </Grid>
        <ShowingsChart days={activity.showingsPerDay} />
        <FeedbackSummary activity={activity} footer={feedbackFooter} />
      </Column>
      <ExpandableSection
        title={t('showings.upcoming')}
        items={activity.upcomingShowings}
        renderItem={renderShowing}
        emptyMessage={t('showings.noneUpcoming')}
      />
      <ExpandableSection
        title={t('showings.past')}
        items={activity.pastShowings}
        renderItem={renderShowing}
      >
        <OutcomeTotals totals={totals} />
      </ExpandableSection>
    </Column>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 1 },
});
