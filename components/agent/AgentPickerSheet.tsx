import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ListItem } from '@/components/ui/ListItem';
import { ModalSheet, type SheetProps } from '@/components/ui/ModalSheet';
import { SearchField } from '@/components/ui/SearchField';
import { SheetResults } from '@/components/ui/SheetResults';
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

function AgentSearch({ onSelect, isWrite }: AgentSearchProps): ReactElement {
  const { t } = useTranslation('listing');
  const [query, setQuery] = useState('');
  const agentsQuery = useAgentSearchQuery(query);

  return (
    <>
      <SearchField
        label={t('agent.search')}
        placeholder={t('agent.searchPlaceholder')}
        maxLength={100}
        query={query}
        onSearch={setQuery}
      />
      <SheetResults
        query={agentsQuery}
        hint={t('agent.searchHint')}
        emptyMessage={t('agent.noMatch')}
        renderItem={(agent) => (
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
        )}
      />
    </>
  );
}
