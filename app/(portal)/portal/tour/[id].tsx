import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AgentContactCard } from '@/components/agent/AgentContactCard';
import { BuyerStopList } from '@/components/portal/BuyerStopList';
import { RouteMap } from '@/components/tour/RouteMap';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { NotFoundPlaceholder } from '@/components/ui/NotFoundPlaceholder';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { usePortalQuery } from '@/hooks/usePortal';
import type { Portal } from '@/lib/api/schema';
import { formatTourDate, formatTourSummary } from '@/lib/portal/text';

export default function BuyerTourScreen(): ReactElement {
  const { t } = useTranslation('portal');
  const { id } = useLocalSearchParams<{ id: string }>();
  const portalQuery = usePortalQuery();

  function renderTour({ buying }: Portal): ReactElement {
    const tour = buying
      .flatMap(({ agent, tours }) => tours.map((buyerTour) => ({ ...buyerTour, agent })))
      .find((buyerTour) => buyerTour.id === id);
    if (!tour) return <NotFoundPlaceholder title={t('tour.notFound')} />;
    return (
      <>
        <RouteMap isInteractive stops={tour.stops} style={styles.map} />
        <ScrollContent onRefresh={portalQuery.refetch}>
          <Column>
            <AppText role="heading" variant="subtitle">
              {formatTourDate(tour)}
            </AppText>
            <AppText variant="detail" color="textTertiary">
              {formatTourSummary(tour)}
            </AppText>
          </Column>
          <BuyerStopList stops={tour.stops} />
          <AgentContactCard variant="sunken" agent={tour.agent} caption={t('yourAgent')} />
        </ScrollContent>
      </>
    );
  }

  return (
    <Screen background="surface" header={<StackHeader title={t('tour.title')} />}>
      <QueryView query={portalQuery}>{renderTour}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: '38%' },
});
