import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShowingStatusChip } from '@/components/showing/ShowingStatusChip';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceGrid } from '@/components/ui/ChoiceTile';
import { Column, Row } from '@/components/ui/Flex';
import type { Showing } from '@/lib/api/schema';
import { formatDayAndTimeRange } from '@/lib/format/time';
import { createThemedStyles } from '@/lib/theme';

interface OverlapCardProps {
  showing: Showing;
  shouldCancel: boolean;
  onChange: (shouldCancel: boolean) => void;
}

/** A showing inside a new block, with the choice to keep or cancel it. */
export function OverlapCard({ showing, shouldCancel, onChange }: OverlapCardProps): ReactElement {
  const { t } = useTranslation('manage');
  const styles = useStyles();
  const { name } = showing.showingAgent;
  const time = formatDayAndTimeRange(showing, showing.listing.timeZone);
  const options = [
    { value: false, label: t('overlap.keep') },
    { value: true, label: t('overlap.cancel') },
  ];

  return (
    <Card variant="sunken" gap="md" style={shouldCancel && styles.cancelledCard}>
      <Column accessible gap="xs">
        <AppText variant="bodyStrong" style={shouldCancel && styles.cancelledTime}>
          {time}
        </AppText>
        <Row wrap>
          <ShowingStatusChip status={showing.status} />
          <AppText variant="detail" color="textSecondary">
            {name}
          </AppText>
        </Row>
      </Column>
      <ChoiceGrid
        label={`${name}, ${time}`}
        options={options}
        value={shouldCancel}
        onChange={onChange}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cancelledCard: { backgroundColor: colors.errorTint },
  cancelledTime: { color: colors.error, textDecorationLine: 'line-through' },
}));
