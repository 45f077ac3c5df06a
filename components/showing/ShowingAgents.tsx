import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgentContactCard } from '@/components/agent/AgentContactCard';
import { Section } from '@/components/ui/Section';
import type { Agent, Showing, ShowingRole } from '@/lib/api/schema';
import { useSessionUser } from '@/lib/stores/session';

interface ShowingAgentsProps {
  showing: Showing;
}

export function ShowingAgents({ showing }: ShowingAgentsProps): ReactElement {
  const { t } = useTranslation('showing');
  const user = useSessionUser();
  const roles: ShowingRole[] = showing.isShowingAgent
    ? ['listingAgent', 'showingAgent']
    : ['showingAgent', 'listingAgent'];

  function renderAgent(role: ShowingRole, agent: Agent): ReactElement {
    const isUser = agent.id === user?.id;
    const roleName = t(`detail.${role}`);
    return (
      <AgentContactCard
        key={role}
        agent={isUser ? { ...agent, phone: undefined } : agent}
        caption={isUser ? t('detail.ownRole', { role: roleName }) : roleName}
      />
    );
  }

  return (
    <Section title={t('detail.agents')}>
      {roles.map((role) => showing[role] && renderAgent(role, showing[role]))}
    </Section>
  );
}
