import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { ListItem } from '@/components/ui/ListItem';
import { PagedList } from '@/components/ui/PagedList';
import type { QueryState } from '@/components/ui/QueryView';
import { RowsPlaceholder } from '@/components/ui/RowsPlaceholder';
import type { Agent, AgentList } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';

import { CallerSheet } from './CallerSheet';

interface CallerResultsProps {
  query: QueryState<AgentList>;
}

export function CallerResults({ query }: CallerResultsProps): ReactElement {
  const { t } = useTranslation(['operator', 'profile']);
  const [selectedAgent, setSelectedAgent] = useState<Agent>();

  function renderAgent(agent: Agent): ReactElement {
    const { name, officeName, licenseNo } = agent;
    return (
      <ListItem
        leading={<Avatar name={name} />}
        label={name}
        description={joinDetails(officeName, licenseNo && t('profile:license', { licenseNo }))}
        onPress={() => setSelectedAgent(agent)}
      />
    );
  }

  return (
    <>
      <PagedList
        layout="rows"
        label={t('search.results')}
        query={query}
        getKey={(agent) => agent.id}
        renderItem={renderAgent}
        loading={<RowsPlaceholder />}
        empty={
          <EmptyPlaceholder
            icon={SearchX}
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
          />
        }
      />
      {selectedAgent && (
        <CallerSheet agent={selectedAgent} onClose={() => setSelectedAgent(undefined)} />
      )}
    </>
  );
}
