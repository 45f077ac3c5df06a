import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/lib/navigation';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Lifts the guard and then calls `onSaved`. Leaving from `onSuccess` would still be guarded. */
  isSaved?: boolean;
  onSaved?: () => void;
}

/** Asks before the user leaves a form screen with unsaved changes. */
export function DiscardGuard({
  hasChanges,
  isSaved = false,
  onSaved = goBack,
}: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      isWrite={false}
      onConfirm={discardChanges}
    />
  );
}
