import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { TourBuilder } from '@/components/tour/TourBuilder';
import { TourFallback } from '@/components/tour/TourFallback';
import { useTourEditor } from '@/hooks/useTourEditor';

type TourParams = { id: string };

export default function TourBuilderScreen(): ReactElement {
  const { id } = useLocalSearchParams<TourParams>();
  const navigation = useNavigation<{ setParams: (params: TourParams) => void }>();
  const editor = useTourEditor(id);

  if (!editor.isReady) return <TourFallback query={editor.tourQuery} />;
  // Unlike replacing the route, this keeps the builder mounted while "Request all" continues.
  return <TourBuilder editor={editor} onSaved={(tour) => navigation.setParams({ id: tour.id })} />;
}
