import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/Flex';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { type QueryState, QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { RADII } from '@/constants/theme';
import type { Tour } from '@/lib/api/schema';

interface TourFallbackProps {
  query: QueryState<Tour>;
}

/** The screen of a tour that is loading, not cached, missing, or failed to load. */
export function TourFallback({ query }: TourFallbackProps): ReactElement {
  const { t } = useTranslation('tour');
  return (
    <Screen background="surface" header={<StackHeader title={t('title')} />}>
      <QueryView query={query} notFoundTitle={t('notFound')} loading={<TourPlaceholder />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function TourPlaceholder(): ReactElement {
  return (
    <LoadingPlaceholder>
      <PlaceholderBlock height={190} radius={RADII.card} />
      <PlaceholderBlock width="65%" height={24} />
      <PlaceholderBlock height={56} />
      {Array.from({ length: 4 }, (_, index) => (
        <Row key={index} gap="md">
          <PlaceholderBlock width={28} height={28} radius={RADII.pill} />
          <Column fill gap="sm">
            <PlaceholderBlock width="60%" />
            <PlaceholderBlock width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </LoadingPlaceholder>
  );
}
