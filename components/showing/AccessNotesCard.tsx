import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { RADII, SPACING } from '@/constants/theme';
import { useAccessNotesQuery } from '@/hooks/useAccessNotes';
import { useNow } from '@/hooks/useNow';
import { getErrorMessage, isRetryable } from '@/lib/api/errors';
import type { Showing } from '@/lib/api/schema';
import { areAccessNotesExpired } from '@/lib/showing/accessNotes';
import { useIsOffline } from '@/lib/stores/connectivity';
import { createThemedStyles } from '@/lib/theme';

interface AccessNotesCardProps {
  showing: Showing;
}

export function AccessNotesCard({ showing }: AccessNotesCardProps): ReactElement {
  const { t } = useTranslation(['showing', 'common']);
  const styles = useStyles();
  const nowMs = useNow();
  const isOffline = useIsOffline();
  const { data: notes, error, refetch } = useAccessNotesQuery(showing.id);
  const isExpired = notes !== undefined && areAccessNotesExpired(notes, nowMs);
  const canRetry = !notes && !isOffline && isRetryable(error);

  function explainMissingText(): string {
    if (isExpired) return t('accessNotes.unavailable');
    if (notes) return t(showing.isListingAgent ? 'accessNotes.emptyOwn' : 'accessNotes.empty');
    if (isOffline) return t('accessNotes.notSaved');
    if (canRetry) return getErrorMessage(error);
    return t(error ? 'accessNotes.unavailable' : 'accessNotes.loading');
  }

  return (
    <Row gap="md" align="flex-start" style={styles.card}>
      <AppIcon icon={KeyRound} color="brand" />
      <Column fill align="flex-start">
        <AppText role="heading" variant="bodyStrong" color="brand">
          {t('accessNotes.title')}
        </AppText>
        {notes?.text && !isExpired ? (
          <AppText selectable weight="medium">
            {notes.text}
          </AppText>
        ) : (
          <AppText color="textSecondary">{explainMissingText()}</AppText>
        )}
        {canRetry && (
          <ActionButton
            isCompact
            variant="outlined"
            label={t('common:retry')}
            onPress={() => void refetch()}
            style={styles.retryButton}
          />
        )}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 14, borderRadius: RADII.card, backgroundColor: colors.brandTint },
  retryButton: { marginTop: SPACING.sm },
}));
