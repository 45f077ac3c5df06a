import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { RADII, SPACING } from '@/constants/theme';
import type { ConfirmationLinkShowing } from '@/lib/api/schema';
import { formatLocality } from '@/lib/format/address';
import { formatDate } from '@/lib/format/date';
import { formatTimeRange } from '@/lib/format/time';
import { toLocalTime } from '@/lib/format/zone';

interface ShowingFactsProps {
  showing: ConfirmationLinkShowing;
}

/** When, where and who. */
export function ShowingFacts({ showing }: ShowingFactsProps): ReactElement {
  const { start, timeZone, address, showingAgentName, showingAgentOfficeName } = showing;
  const facts = [
    {
      icon: Calendar,
      title: formatDate(toLocalTime(start, timeZone).date, 'long'),
      caption: formatTimeRange(showing, timeZone),
    },
    { icon: MapPin, title: address, caption: formatLocality(showing) },
    { icon: UserRound, title: showingAgentName, caption: showingAgentOfficeName },
  ];
  return (
    <Card variant="sunken" gap="md" style={styles.card}>
      {facts.map(({ icon, title, caption }) => (
        <Row key={title} accessible gap="md">
          <AppIcon icon={icon} size={22} color="brand" />
          <Column fill>
            <AppText variant="bodyStrong">{title}</AppText>
            {Boolean(caption) && (
              <AppText variant="detail" color="textSecondary">
                {caption}
              </AppText>
            )}
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADII.card },
});
