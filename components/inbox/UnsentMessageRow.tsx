import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import type { Outbox } from '@/hooks/useOutbox';
import { restoreAsDraft, type UnsentMessage } from '@/lib/stores/messageDrafts';

import { MessageBubble } from './MessageBubble';

interface UnsentMessageRowProps {
  message: UnsentMessage;
  outbox: Outbox;
}

export function UnsentMessageRow({ message, outbox }: UnsentMessageRowProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);

  if (message.id === outbox.sendingId) {
    const status = (
      <AppText variant="caption" color="textTertiary">
        {t('thread.sending')}
      </AppText>
    );
    return <MessageBubble text={message.text} variant="own" footer={status} />;
  }

  const actions = (
    <Row wrap justify="flex-end">
      <Row gap="xs">
        <AppIcon icon={CircleAlert} size={16} color="error" />
        <AppText role="alert" variant="detail" color="error">
          {t('thread.notSent')}
        </AppText>
      </Row>
      <ActionButton
        isCompact
        variant="text"
        label={t('thread.edit')}
        onPress={() => restoreAsDraft(message)}
      />
      <ActionButton
        isWrite
        isCompact
        variant="text"
        label={t('common:retry')}
        disabled={outbox.sendingId !== undefined}
        onPress={() => outbox.resendMessage(message)}
      />
    </Row>
  );
  return <MessageBubble text={message.text} variant="failed" footer={actions} />;
}
