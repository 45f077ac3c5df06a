import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';
import type { TourEditor } from '@/hooks/useTourEditor';
import { formatRelativeDate } from '@/lib/format/date';
import { joinDetails } from '@/lib/format/text';
import { formatTimeRange } from '@/lib/format/time';
import { isShowingActive } from '@/lib/showing/state';
import { getTourTimeZone } from '@/lib/tour/draft';

import { StopOption } from './StopOption';

interface ShowingOptionsProps {
  editor: TourEditor;
}

/** The showings that the agent has booked for the tour's day. */
export function ShowingOptions({ editor }: ShowingOptionsProps): ReactElement | null {
  const { t } = useTranslation('tour');
  const { draft, showingsQuery } = editor;
  const showings = showingsQuery.data?.items.filter(isShowingActive) ?? [];
  if (showings.length === 0 && !showingsQuery.error) return null;
  const day = formatRelativeDate(draft.date, getTourTimeZone(draft));

  return (
    <Section title={t('picker.showings', { day })}>
      <Column gap="md" style={styles.options}>
        <ErrorNotice error={showingsQuery.error} onRetry={showingsQuery.refetch} />
        {showings.map((showing) => {
          const { id, listing, buyerName, tourId } = showing;
          const isInOtherTour = tourId !== undefined && tourId !== editor.tourId;
          return (
            <StopOption
              key={id}
              editor={editor}
              listing={listing}
              showing={showing}
              caption={joinDetails(formatTimeRange(showing, listing.timeZone), buyerName)}
              unavailableReason={isInOtherTour ? t('picker.inOtherTour') : undefined}
            />
          );
        })}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { paddingBottom: SPACING.xl },
});
