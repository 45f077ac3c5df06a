import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import type { TourEditor } from '@/hooks/useTourEditor';
import type { ListingReference } from '@/lib/api/schema';
import { playSelectionHaptic } from '@/lib/haptics';
import { moveStop } from '@/lib/tour/draft';

interface StopOrderControlsProps {
  editor: TourEditor;
  index: number;
  listing: ListingReference;
}

export function StopOrderControls({
  editor: { draft, setDraft },
  index,
  listing: { address },
}: StopOrderControlsProps): ReactElement {
  const { t } = useTranslation('tour');

  function moveToIndex(toIndex: number): void {
    playSelectionHaptic();
    setDraft(moveStop(draft, index, toIndex));
  }

  return (
    <Row>
      <IconButton
        isWrite
        variant="tinted"
        icon={ArrowUp}
        label={t('stop.moveUp', { address })}
        disabled={index === 0}
        onPress={() => moveToIndex(index - 1)}
      />
      <IconButton
        isWrite
        variant="tinted"
        icon={ArrowDown}
        label={t('stop.moveDown', { address })}
        disabled={index === draft.stops.length - 1}
        onPress={() => moveToIndex(index + 1)}
      />
    </Row>
  );
}
