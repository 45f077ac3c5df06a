import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Flex';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Notice } from '@/components/ui/Notice';
import {
  useRemoveClientMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
} from '@/hooks/useClients';
import type { ClientLink } from '@/lib/api/schema';
import { formatDate } from '@/lib/format/date';
import { joinDetails } from '@/lib/format/text';
import { getPhoneTimeZone, toLocalTime } from '@/lib/format/zone';
import { useIsOperator } from '@/lib/stores/session';

import { InviteStatusChip } from './InviteStatusChip';

type DestructiveAction = 'revoke' | 'remove';

interface ClientActionsProps {
  link: ClientLink;
  onClose: () => void;
}

/** A sheet with a client's details and actions. It is open while mounted. */
export function ClientActions({ link, onClose }: ClientActionsProps): ReactElement {
  const { t } = useTranslation('client');
  const [pendingAction, setPendingAction] = useState<DestructiveAction>();
  const isOperator = useIsOperator();
  const resendInvite = useResendInviteMutation(link.id);
  const mutations = {
    revoke: useRevokeInviteMutation(link.id),
    remove: useRemoveClientMutation(link),
  };
  const { name, inviteStatus } = link;

  if (pendingAction) {
    const mutation = mutations[pendingAction];
    return (
      <ConfirmSheet
        isOpen
        isDestructive
        title={t(`${pendingAction}.title`, { name })}
        message={t(`${pendingAction}.message`)}
        confirmLabel={t(`${pendingAction}.action`)}
        isLoading={mutation.isPending}
        onConfirm={() =>
          mutation.mutate(undefined, {
            onSuccess: onClose,
            onError: () => setPendingAction(undefined),
          })
        }
        onClose={() => setPendingAction(undefined)}
      />
    );
  }

  return (
    <ModalSheet isOpen onClose={onClose} title={name}>
      <ClientSummary link={link} />
      {isOperator ? (
        <Notice message={t('operatorNotice')} />
      ) : (
        <Column gap="sm">
          {inviteStatus !== 'accepted' && (
            <ActionButton
              isWrite
              icon={Send}
              label={t('resend')}
              isLoading={resendInvite.isPending}
              onPress={() => resendInvite.mutate(undefined, { onSuccess: onClose })}
            />
          )}
          {inviteStatus === 'sent' && (
            <ActionButton
              isWrite
              variant="outlined"
              label={t('revoke.action')}
              onPress={() => setPendingAction('revoke')}
            />
          )}
          <ActionButton
            isWrite
            variant="destructive"
            label={t('remove.action')}
            onPress={() => setPendingAction('remove')}
          />
        </Column>
      )}
    </ModalSheet>
  );
}

function ClientSummary({ link }: Pick<ClientActionsProps, 'link'>): ReactElement {
  const { t } = useTranslation('client');
  const { date } = toLocalTime(link.invitedAt, getPhoneTimeZone());
  return (
    <>
      <Row gap="md">
        <Avatar name={link.name} />
        <Column fill>
          <AppText variant="bodyStrong">
            {joinDetails(t(`kind.${link.kind}`), link.address)}
          </AppText>
          <AppText selectable variant="detail" color="textTertiary">
            {link.email}
          </AppText>
        </Column>
      </Row>
      <Card variant="sunken" gap="sm">
        <Row>
          <InviteStatusChip status={link.inviteStatus} />
        </Row>
        <AppText variant="detail" color="textSecondary">
          {t(`statusDetail.${link.inviteStatus}`, { date: formatDate(date, 'monthDay') })}
        </AppText>
      </Card>
    </>
  );
}
