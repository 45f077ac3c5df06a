import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { ActionButton } from '@/components/ui/ActionButton';
import { getNextStep } from '@/lib/showing/nextStep';
import { isActionAllowed } from '@/lib/showing/state';

import { FinishButton } from './FinishButton';
import { RequestButtons } from './RequestButtons';
import type { ShowingActionProps } from './useShowingSheets';

export function ShowingActionBar({ showing, onOpenSheet }: ShowingActionProps): ReactElement {
  const { t } = useTranslation('showing');
  const nextStep = getNextStep(showing);

  if (isActionAllowed(showing, 'approve')) {
    return (
      <ActionBar>
        <RequestButtons showing={showing} onOpenSheet={onOpenSheet} />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      {isActionAllowed(showing, 'cancel') && (
        <ActionButton
          isWrite
          variant="destructive"
          label={t('actions.cancel')}
          onPress={() => onOpenSheet('cancel', showing)}
        />
      )}
      {isActionAllowed(showing, 'finish') && (
        <FinishButton showingId={showing.id} variant={nextStep ? 'outlined' : 'solid'} />
      )}
      {nextStep && (
        <ActionButton
          isWrite={nextStep.isWrite}
          label={t(`nextStep.${nextStep.name}`)}
          onPress={() => router.navigate(nextStep.href)}
        />
      )}
    </ActionBar>
  );
}
