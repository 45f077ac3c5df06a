import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DisablingProps } from '@/hooks/useIsDisabled';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Column } from './Flex';
import { ModalSheet, type SheetProps } from './ModalSheet';

interface ConfirmSheetProps extends SheetProps, DisablingProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The sheet stays open, so that the caller can close it once the action has succeeded. */
  onConfirm: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

/** Asks before an action. Confirming counts as a write unless `isWrite` is false. */
export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  children,
  ...confirmProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title={title}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <Column gap="xs">
        <ActionButton
          isWrite
          {...confirmProps}
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'solid'}
          onPress={onConfirm}
        />
        <ActionButton label={cancelLabel ?? t('notNow')} variant="text" onPress={onClose} />
      </Column>
    </ModalSheet>
  );
}
