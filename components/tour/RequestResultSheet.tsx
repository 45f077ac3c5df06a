import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { StatusChip } from '@/components/ui/StatusChip';
import type { Tone } from '@/constants/theme';
import type { StopRequestOutcome, TourRequestResult } from '@/lib/api/schema';
import { findStop } from '@/lib/tour/draft';

import { StopRow } from './StopRow';

const OUTCOME_TONES: Record<StopRequestOutcome, Tone> = {
  confirmed: 'success',
  requested: 'warning',
  rescheduled: 'warning',
  unchanged: 'neutral',
  failed: 'error',
};

interface RequestResultSheetProps {
  /** The sheet is open while there is a result. */
  result: TourRequestResult | undefined;
  onOptimize: () => void;
  onClose: () => void;
}

export function RequestResultSheet({
  result,
  onOptimize,
  onClose,
}: RequestResultSheetProps): ReactElement | null {
  const { t } = useTranslation(['tour', 'common']);
  if (!result) return null;
  const failureCount = result.results.filter(({ outcome }) => outcome === 'failed').length;
  const hasFailure = failureCount > 0;
  const title = hasFailure
    ? t('request.failedTitle', { count: failureCount })
    : t('request.sentTitle');

  function findNewTimes(): void {
    onClose();
    onOptimize();
  }

  return (
    <ModalSheet isOpen onClose={onClose} title={title}>
      <StopResults {...result} />
      <Column gap="xs">
        {hasFailure && (
          <ActionButton isWrite label={t('request.findTimes')} onPress={findNewTimes} />
        )}
        <ActionButton
          variant={hasFailure ? 'text' : 'solid'}
          label={t('common:done')}
          onPress={onClose}
        />
      </Column>
    </ModalSheet>
  );
}

function StopResults({ tour, results }: TourRequestResult): ReactElement {
  const { t } = useTranslation('tour');
  // Unchanged stops would push the one new request of a long tour out of view.
  const changedResults = results.filter(({ outcome }) => outcome !== 'unchanged');
  const listedResults = changedResults.length > 0 ? changedResults : results;
  return (
    <Column>
      {listedResults.map(({ mlsNumber, outcome, error }, index) => {
        const stop = findStop(tour.stops, mlsNumber);
        if (!stop) return null;
        return (
          <StopRow
            key={mlsNumber}
            number={tour.stops.indexOf(stop) + 1}
            tone={error ? 'error' : 'brand'}
            listing={stop.listing}
            range={stop}
            chip={
              <StatusChip label={t(`request.outcome.${outcome}`)} tone={OUTCOME_TONES[outcome]} />
            }
            hasConnector={index < listedResults.length - 1}
          >
            {error && (
              <AppText variant="detail" color="error">
                {error.message}
              </AppText>
            )}
          </StopRow>
        );
      })}
    </Column>
  );
}
