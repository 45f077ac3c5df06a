import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { useDeleteBlockMutation } from '@/hooks/useBlocks';
import { useSheet } from '@/hooks/useSheet';
import type { BlockedTime } from '@/lib/api/schema';
import { formatBlockDays, formatBlockTimes } from '@/lib/manage/blockText';
import { useIsOperator } from '@/lib/stores/session';

interface BlockCardProps {
  block: BlockedTime;
  timeZone: string;
}

export function BlockCard({ block, timeZone }: BlockCardProps): ReactElement {
  const { t } = useTranslation('manage');
  const sheet = useSheet();
  const isOperator = useIsOperator();
  const mutation = useDeleteBlockMutation(block);
  const time = `${formatBlockDays(block, timeZone)}, ${formatBlockTimes(block, timeZone)}`;

  return (
    <Card>
      <Row gap="xs">
        <Column fill>
          <BlockSummary block={block} timeZone={timeZone} />
        </Column>
        {!isOperator && (
          <IconButton
            isWrite
            icon={Trash}
            iconSize={20}
            color="textTertiary"
            label={t('blocks.delete', { time })}
            onPress={sheet.open}
          />
        )}
      </Row>
      <ConfirmSheet
        {...sheet.props}
        isDestructive
        title={t('blocks.deleteTitle')}
        message={t('blocks.deleteMessage')}
        confirmLabel={t('blocks.deleteConfirm')}
        isLoading={mutation.isPending}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: sheet.close })}
      >
        <Card variant="sunken">
          <BlockSummary block={block} timeZone={timeZone} />
        </Card>
      </ConfirmSheet>
    </Card>
  );
}

function BlockSummary({ block, timeZone }: BlockCardProps): ReactElement {
  return (
    <Row gap="md">
      <IconAvatar icon={block.repeatsWeekly ? Repeat : CalendarOff} />
      <Column fill accessible>
        <AppText variant="bodyStrong">{formatBlockDays(block, timeZone)}</AppText>
        <AppText variant="detail" color="textSecondary">
          {formatBlockTimes(block, timeZone)}
        </AppText>
        {Boolean(block.reason) && (
          <AppText variant="detail" color="textTertiary">
            {block.reason}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
