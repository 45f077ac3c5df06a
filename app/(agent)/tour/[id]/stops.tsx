import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StopPicker } from '@/components/tour/StopPicker';
import { TourFallback } from '@/components/tour/TourFallback';
import { useTourEditor } from '@/hooks/useTourEditor';

export default function TourStopsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const editor = useTourEditor(id);

  if (!editor.isReady) return <TourFallback query={editor.tourQuery} />;
  return <StopPicker editor={editor} />;
}
