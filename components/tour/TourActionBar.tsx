import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { ActionButton, type ButtonAction } from '@/components/ui/ActionButton';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import type { TourActionName, TourActions } from '@/hooks/useTourActions';
import type { TourEditor } from '@/hooks/useTourEditor';

import { AlternativeNotice } from './AlternativeNotice';
import { OptimizeProgress } from './OptimizeProgress';
import { UnsavedChangesRow } from './UnsavedChangesRow';

interface TourActionBarProps {
  editor: TourEditor;
  actions: TourActions;
}

export function TourActionBar({ editor, actions }: TourActionBarProps): ReactElement {
  const { t } = useTranslation(['tour', 'common']);
  const { tour, hasChanges, planInput, schedule, isPlanning } = editor;
  const { pendingActionName } = actions;
  // Nobody saves or requests times that are not on the screen.
  const isAwaitingTimes = planInput !== undefined && (isPlanning || !schedule);
  const isAllRequested = !hasChanges && tour?.allowedActions.includes('requestAll') === false;

  function buildAction(name: TourActionName, label: string, disabled = false): ButtonAction {
    const isLoading = pendingActionName === name;
    const isOtherPending = pendingActionName !== undefined && !isLoading;
    return {
      label,
      onPress: actions[name],
      isWrite: true,
      isLoading,
      disabled: disabled || isOtherPending,
    };
  }

  const notice =
    pendingActionName === 'optimize' ? (
      <OptimizeProgress />
    ) : (
      <>
        <TourNotice editor={editor} actions={actions} />
        {hasChanges && (
          <UnsavedChangesRow
            tourId={editor.tourId}
            saveAction={buildAction('save', t('common:save'), isAwaitingTimes)}
          />
        )}
      </>
    );

  return (
    <ActionBar notice={notice}>
      <ActionButton variant="outlined" {...buildAction('optimize', t('optimize.action'))} />
      <ActionButton
        {...buildAction(
          'requestAll',
          t(isAllRequested ? 'request.complete' : 'request.action'),
          isAllRequested || isAwaitingTimes,
        )}
      />
    </ActionBar>
  );
}

function TourNotice({ editor: { scheduleQuery }, actions }: TourActionBarProps): ReactElement {
  const { failure, optimizer } = actions;
  if (scheduleQuery.error) {
    return <ErrorNotice error={scheduleQuery.error} onRetry={scheduleQuery.refetch} />;
  }
  if (failure) return <ErrorNotice error={failure.error} onRetry={actions[failure.actionName]} />;
  return <AlternativeNotice optimizer={optimizer} />;
}
