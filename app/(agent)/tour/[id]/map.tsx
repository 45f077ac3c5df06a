import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FullTourMap } from '@/components/tour/FullTourMap';
import { TourFallback } from '@/components/tour/TourFallback';
import { useTourEditor } from '@/hooks/useTourEditor';

export default function TourMapScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const editor = useTourEditor(id);

  if (!editor.isReady) return <TourFallback query={editor.tourQuery} />;
  return <FullTourMap editor={editor} />;
}
