import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton, type ButtonAction } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Flex';
import { SPACING } from '@/constants/theme';
import { useSheet } from '@/hooks/useSheet';
import { goBack } from '@/lib/navigation';
import { discardDraft, isNewTourId } from '@/lib/stores/tourDrafts';

interface UnsavedChangesRowProps {
  tourId: string;
  saveAction: ButtonAction;
}

export function UnsavedChangesRow({ tourId, saveAction }: UnsavedChangesRowProps): ReactElement {
  const { t } = useTranslation('tour');
  const discardSheet = useSheet();
  const kind = isNewTourId(tourId) ? 'draft' : 'changes';

  function discardChanges(): void {
    discardSheet.close();
    if (kind === 'draft') goBack();
    discardDraft(tourId);
  }

  return (
    <Row gap="md" style={styles.row}>
      <Column fill>
        <AppText variant="detail" color="textSecondary">
          {t(`unsaved.${kind}.label`)}
        </AppText>
      </Column>
      <ActionButton
        isCompact
        variant="text"
        label={t('unsaved.discard')}
        onPress={discardSheet.open}
      />
      <ActionButton isCompact variant="text" {...saveAction} />
      <ConfirmSheet
        {...discardSheet.props}
        isDestructive
        isWrite={false}
        title={t(`unsaved.${kind}.title`)}
        message={t(`unsaved.${kind}.message`)}
        confirmLabel={t(`unsaved.${kind}.confirm`)}
        onConfirm={discardChanges}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets of the text buttons extend into the action bar's own spacing.
  row: { marginTop: -SPACING.md, marginBottom: -SPACING.sm },
});
