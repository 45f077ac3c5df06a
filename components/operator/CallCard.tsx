import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { StatusChip } from '@/components/ui/StatusChip';
import { ListingRow } from '@/components/listing/ListingRow';
import type { CallQueueItem } from '@/lib/api/schema';
import { formatPhone } from '@/lib/format/phone';
import { joinDetails } from '@/lib/format/text';
import { formatTimeRange } from '@/lib/format/time';
import { dialPhone } from '@/lib/links';

const CHIPS_BY_REASON = {
  unanswered: { icon: Clock, tone: 'warning' },
  unreachable: { icon: PhoneOff, tone: 'error' },
} as const;

interface CallCardProps {
  call: CallQueueItem;
  onRecord: () => void;
}

export function CallCard({ call, onRecord }: CallCardProps): ReactElement {
  const { t } = useTranslation(['operator', 'common']);
  const { name, phone, reason, contactKind, confirmationId, listing, showingAgent } = call;
  const recordKey = confirmationId ? 'recordAnswer' : 'recordCall';
  const captionLines = [
    formatTimeRange(call, listing.timeZone),
    t('queue.showingAgent', { name: showingAgent.name }),
  ];
  return (
    <Card gap="md">
      <Column gap="xs">
        <Row wrap justify="space-between">
          <AppText variant="heading">{name}</AppText>
          <StatusChip {...CHIPS_BY_REASON[reason]} label={t(`queue.reasons.${reason}`)} />
        </Row>
        <AppText variant="detail" color="textSecondary">
          {joinDetails(
            t(`queue.roles.${contactKind ?? 'listingAgent'}`),
            phone ? formatPhone(phone) : t('queue.noPhone'),
          )}
        </AppText>
      </Column>
      <ListingRow listing={listing} caption={captionLines.join('\n')} />
      {call.noticeBody ? (
        <Notice tone="brand" title={t('notice.label')} message={call.noticeBody} />
      ) : null}
      <Row wrap>
        <ActionButton
          isWrite
          isCompact
          variant="outlined"
          label={t(`queue.${recordKey}`)}
          aria-label={t(`queue.${recordKey}Label`, { name })}
          onPress={onRecord}
          style={styles.button}
        />
        {phone ? (
          <ActionButton
            isCompact
            icon={Phone}
            label={t('queue.call')}
            aria-label={t('common:callNamed', { name })}
            onPress={() => dialPhone(phone)}
            style={styles.button}
          />
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
