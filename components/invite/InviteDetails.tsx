import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgentContactCard } from '@/components/agent/AgentContactCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import type { Invite } from '@/lib/api/schema';
import { goBack } from '@/lib/navigation';
import { useSessionUser } from '@/lib/stores/session';

interface InviteDetailsProps {
  invite: Invite;
  isAccepting: boolean;
  error: Error | null;
  onAccept: () => void;
}

export function InviteDetails({
  invite,
  isAccepting,
  error,
  onAccept,
}: InviteDetailsProps): ReactElement {
  const { t } = useTranslation(['portal', 'common']);
  const user = useSessionUser();
  const { clientName, kind, agentName, agentOfficeName, address } = invite;

  return (
    <Column gap="lg">
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {t('invite.title', { name: clientName })}
        </AppText>
        <AppText color="textSecondary">{t(`invite.message.${kind}`, { address })}</AppText>
      </Column>
      <AgentContactCard
        variant="sunken"
        agent={{ name: agentName, officeName: agentOfficeName }}
        caption={t('yourAgent')}
      />
      {user && (
        <Notice
          tone="warning"
          icon={Info}
          message={t('invite.replacesSession', { email: user.email, name: clientName })}
        />
      )}
      <ErrorNotice error={error} onRetry={onAccept} />
      <Column gap="sm">
        <ActionButton
          isWrite
          label={t('invite.accept')}
          isLoading={isAccepting}
          onPress={onAccept}
        />
        {user ? (
          <ActionButton
            variant="text"
            label={t('common:notNow')}
            disabled={isAccepting}
            onPress={goBack}
          />
        ) : (
          <AppText variant="detail" color="textTertiary" align="center">
            {t('invite.noPassword')}
          </AppText>
        )}
      </Column>
    </Column>
  );
}
