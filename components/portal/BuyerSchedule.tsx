import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpandableSection } from '@/components/activity/ExpandableSection';
import { Column } from '@/components/ui/Flex';
import { useNow } from '@/hooks/useNow';
import type { BuyerPortal, BuyerShowing, BuyerTour } from '@/lib/api/schema';
import { isShowingOnTour, splitBuyerSchedule } from '@/lib/portal/schedule';

import { BuyerShowingCard } from './BuyerShowingCard';
import { BuyerTourCard } from './BuyerTourCard';

interface BuyerScheduleProps {
  view: BuyerPortal;
}

export function BuyerSchedule({ view }: BuyerScheduleProps): ReactElement {
  const { t } = useTranslation('portal');
  const { showings, tours } = splitBuyerSchedule(view, useNow());
  const [nextTour] = tours.upcoming;

  function renderTour(tour: BuyerTour): ReactElement {
    return <BuyerTourCard key={tour.id} tour={tour} isExpanded={tour === nextTour} />;
  }

  return (
    <Column gap="xl">
      <ExpandableSection
        title={t('tour.upcoming')}
        items={tours.upcoming}
        renderItem={renderTour}
      />
      {nextTour ? (
        <ExpandableSection
          title={t('buyer.otherShowings')}
          items={showings.upcoming.filter((showing) => !isShowingOnTour(showing, nextTour))}
          renderItem={renderShowing}
        />
      ) : (
        <ExpandableSection
          title={t('buyer.showings')}
          items={showings.upcoming}
          renderItem={renderShowing}
          emptyMessage={t('buyer.noShowings', { name: view.agent.name })}
        />
      )}
      <ExpandableSection title={t('tour.past')} items={tours.past} renderItem={renderTour} />
      <ExpandableSection
        title={t('showings.past')}
        items={showings.past}
        renderItem={renderShowing}
      />
    </Column>
  );
}

function renderShowing(showing: BuyerShowing): ReactElement {
  return <BuyerShowingCard key={showing.id} showing={showing} />;
}
