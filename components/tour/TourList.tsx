import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { RADII, SPACING } from '@/constants/theme';
import { useToursQuery } from '@/hooks/useTours';
import type { TourView } from '@/lib/api/schema';
import { formatRelativeDate } from '@/lib/format/date';
import { useNewTourDrafts } from '@/lib/stores/tourDrafts';

import { DraftCard } from './DraftCard';
import { TourCard } from './TourCard';

interface TourListProps {
  view: TourView;
  onNewTour: () => void;
}

export function TourList({ view, onNewTour }: TourListProps): ReactElement {
  const { t } = useTranslation('tour');
  const toursQuery = useToursQuery(view);
  return (
    <PagedList
      label={t('list.title')}
      query={toursQuery}
      getKey={(tour) => tour.id}
      getSectionTitle={(tour) => formatRelativeDate(tour.date, tour.timeZone, 'long')}
      renderItem={(tour) => <TourCard tour={tour} />}
      header={view === 'upcoming' ? <DraftSection /> : undefined}
      loading={
        <LoadingPlaceholder repeatCount={3}>
          <PlaceholderBlock width="40%" height={18} />
          <PlaceholderBlock height={196} radius={RADII.card} />
        </LoadingPlaceholder>
      }
      empty={
        <EmptyPlaceholder
          icon={Route}
          title={t(`list.empty.${view}.title`)}
          message={t(`list.empty.${view}.message`)}
          action={{ label: t('list.plan'), onPress: onNewTour, isWrite: true }}
        />
      }
    />
  );
}

function DraftSection(): ReactElement | null {
  const { t } = useTranslation('tour');
  const drafts = useNewTourDrafts();
  if (drafts.length === 0) return null;
  return (
    <View style={styles.drafts}>
      <Section title={t('list.drafts')}>
        {drafts.map(([tourId, draft]) => (
          <DraftCard key={tourId} tourId={tourId} draft={draft} />
        ))}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  drafts: { paddingBottom: SPACING.lg },
});
