import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { FullBleed } from '@/components/ui/FullBleed';
import { ListItem } from '@/components/ui/ListItem';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { ModalSheet, type SheetProps } from '@/components/ui/ModalSheet';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { useAgentSearchQuery } from '@/hooks/useAgents';
import type { Agent } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';

interface AgentSearchProps {
  /** The sheet stays open until the caller closes it. */
  onSelect: (agent: Agent) => void;
  /** Set if `onSelect` sends a write. */
  isWrite?: boolean;
}

interface AgentPickerSheetProps extends SheetProps, AgentSearchProps {
  title: string;
  /** Shown above the search field. */
  children?: ReactNode;
}

export function AgentPickerSheet({
  onSelect,
  isWrite,
  children,
  ...sheetProps
}: AgentPickerSheetProps): ReactElement {
  return (
    <ModalSheet {...sheetProps}>
      {children}
      <AgentSearch onSelect={onSelect} isWrite={isWrite} />
    </ModalSheet>
  );
}

function AgentSearch(resultProps: AgentSearchProps): ReactElement {
  const { t } = useTranslation('listing');
  const [query, setQuery] = useState('');
  const agentsQuery = useAgentSearchQuery(query);
  const placeholder = (
    <LoadingPlaceholder repeatCount={3} style={styles.placeholder}>
      <PlaceholderBlock height={52} />
    </LoadingPlaceholder>
  );

  return (
    <>
      <SearchField
        label={t('agent.search')}
        placeholder={t('agent.searchPlaceholder')}
        maxLength={100}
        query={query}
        onSearch={setQuery}
      />
      <View style={styles.results}>
        {agentsQuery.isEnabled ? (
          <QueryView query={agentsQuery} loading={placeholder}>
            {({ items }) => <AgentResults agents={items} {...resultProps} />}
          </QueryView>
        ) : (
          <AppText variant="detail" color="textTertiary">
            {t('agent.searchHint')}
          </AppText>
        )}
      </View>
    </>
  );
}

interface AgentResultsProps extends AgentSearchProps {
  agents: Agent[];
}

function AgentResults({ agents, onSelect, isWrite }: AgentResultsProps): ReactElement {
  const { t } = useTranslation('listing');
  if (agents.length === 0) return <Notice icon={SearchX} message={t('agent.noMatch')} />;

  return (
    <FullBleed>
      {agents.map((agent) => (
        <ListItem
          key={agent.id}
          label={agent.name}
          description={joinDetails(
            agent.officeName,
            agent.licenseNo && t('agent.license', { licenseNo: agent.licenseNo }),
          )}
          leading={<Avatar name={agent.name} size={40} />}
          isWrite={isWrite}
          onPress={() => onSelect(agent)}
        />
      ))}
    </FullBleed>
  );
}

const styles = StyleSheet.create({
  // Keeps the sheet from resizing on each keystroke.
  results: { minHeight: 200 },
  placeholder: { padding: 0 },
});
