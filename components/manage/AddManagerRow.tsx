import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AgentContactCard } from '@/components/agent/AgentContactCard';
import { AgentPickerSheet } from '@/components/agent/AgentPickerSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListItem } from '@/components/ui/ListItem';
import { useAddManagerMutation } from '@/hooks/useManagers';
import { useSheet } from '@/hooks/useSheet';
import type { Agent } from '@/lib/api/schema';

interface AddManagerRowProps {
  mlsNumber: string;
}

/** Asks before adding, because a tap on the wrong search result would disclose the access notes. */
export function AddManagerRow({ mlsNumber }: AddManagerRowProps): ReactElement {
  const { t } = useTranslation('manage');
  const pickerSheet = useSheet();
  const [selectedAgent, setSelectedAgent] = useState<Agent>();
  const mutation = useAddManagerMutation(mlsNumber);

  function selectAgent(agent: Agent): void {
    pickerSheet.close();
    mutation.reset();
    setSelectedAgent(agent);
  }

  function clearSelection(): void {
    setSelectedAgent(undefined);
  }

  return (
    <>
      <ListItem isWrite icon={UserPlus} label={t('managers.add')} onPress={pickerSheet.open} />
      <AgentPickerSheet
        {...pickerSheet.props}
        isWrite
        title={t('managers.add')}
        onSelect={selectAgent}
      />
      {selectedAgent && (
        <ConfirmSheet
          isOpen
          onClose={clearSelection}
          title={t('managers.addTitle', { name: selectedAgent.name })}
          message={t('managers.addMessage')}
          confirmLabel={t('managers.addConfirm')}
          isLoading={mutation.isPending}
          onConfirm={() =>
            mutation.mutate({ agentId: selectedAgent.id }, { onSuccess: clearSelection })
          }
        >
          <AgentContactCard agent={selectedAgent} variant="sunken" />
          <ErrorNotice error={mutation.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
