import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import type { Message } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';
import { formatDay, formatTime } from '@/lib/format/time';
import { getPhoneTimeZone } from '@/lib/format/zone';
import { isSameDay, isSameGroup } from '@/lib/inbox/thread';

import { MessageBubble } from './MessageBubble';

interface SentMessageRowProps {
  message: Message;
  olderMessage: Message | undefined;
  newerMessage: Message | undefined;
}

export function SentMessageRow({
  message,
  olderMessage,
  newerMessage,
}: SentMessageRowProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { text, isOwn, senderName, operatorName, sentAt } = message;
  const timeZone = getPhoneTimeZone();
  const isDayStart = !olderMessage || !isSameDay(olderMessage, message);
  const isGroupEnd = !newerMessage || !isSameGroup(message, newerMessage);
  // A listing can have several managers, so a received message names its sender.
  const caption = joinDetails(
    !isOwn && senderName,
    formatTime(sentAt, timeZone),
    operatorName && t('thread.sentByOperator', { name: operatorName }),
  );
  return (
    <View>
      {isDayStart && (
        <AppText
          role="heading"
          variant="caption"
          weight="semibold"
          color="textTertiary"
          align="center"
          style={styles.day}
        >
          {formatDay(sentAt, timeZone, 'long')}
        </AppText>
      )}
      <MessageBubble
        text={text}
        label={`${senderName}: ${text}`}
        variant={isOwn ? 'own' : 'received'}
        footer={
          isGroupEnd && (
            <AppText variant="caption" color="textTertiary">
              {caption}
            </AppText>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
