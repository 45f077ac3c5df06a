import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgentPickerSheet } from '@/components/agent/AgentPickerSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListItem } from '@/components/ui/ListItem';
import { useSheet } from '@/hooks/useSheet';
import type { Agent } from '@/lib/api/schema';

interface ShowingAgentPickerProps {
  /** Undefined when the listing agent books for themselves. */
  value: Agent | undefined;
  onChange: (agent: Agent | undefined) => void;
}

export function ShowingAgentPicker({ value, onChange }: ShowingAgentPickerProps): ReactElement {
  const { t } = useTranslation('booking');
  const sheet = useSheet();

  function selectAgent(agent: Agent | undefined): void {
    onChange(agent);
    sheet.close();
  }

  return (
    <>
      <ListItem
        icon={UserCheck}
        label={t('showingAgent.label')}
        value={value?.name ?? t('showingAgent.self')}
        onPress={sheet.open}
      />
      <AgentPickerSheet
        {...sheet.props}
        title={t('showingAgent.sheetTitle')}
        onSelect={selectAgent}
      >
        {value && (
          <ActionButton
            variant="outlined"
            isCompact
            label={t('showingAgent.selectSelf')}
            onPress={() => selectAgent(undefined)}
          />
        )}
      </AgentPickerSheet>
    </>
  );
}
