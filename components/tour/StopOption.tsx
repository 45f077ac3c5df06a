import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShowingStatusChip } from '@/components/showing/ShowingStatusChip';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Photo } from '@/components/ui/Photo';
import { Selectable } from '@/components/ui/Selectable';
import { StatusChip } from '@/components/ui/StatusChip';
import { RADII } from '@/constants/theme';
import type { TourEditor } from '@/hooks/useTourEditor';
import type { ListingReference, Showing } from '@/lib/api/schema';
import { createThemedStyles } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import {
  addListingStop,
  addShowingStop,
  findStop,
  MAX_STOP_COUNT,
  removeStop,
} from '@/lib/tour/draft';

interface StopOptionProps {
  editor: TourEditor;
  listing: ListingReference;
  /** The showing that the stop is added with. */
  showing?: Showing;
  caption: string;
  /** Says why the listing cannot be added. */
  unavailableReason?: string;
}

/** A checkbox that adds a listing to the tour or removes it, so that none can be added twice. */
export function StopOption({
  editor: { draft, setDraft },
  listing,
  showing,
  caption,
  unavailableReason,
}: StopOptionProps): ReactElement {
  const { t } = useTranslation('tour');
  const styles = useStyles();
  const isSelected = findStop(draft.stops, listing.mlsNumber) !== undefined;

  function toggleStop(): void {
    if (isSelected) {
      setDraft(removeStop(draft, listing.mlsNumber));
    } else if (draft.stops.length >= MAX_STOP_COUNT) {
      showToast('error', t('tooManyStops', { count: MAX_STOP_COUNT }));
    } else {
      setDraft(showing ? addShowingStop(draft, showing) : addListingStop(draft, listing));
    }
  }

  return (
    <Selectable
      isWrite
      role="checkbox"
      isSelected={isSelected}
      disabled={unavailableReason !== undefined && !isSelected}
      onPress={toggleStop}
    >
      <Row gap="md">
        <Photo uri={listing.photo} size={64} />
        <Column fill gap="xs">
          <Column>
            <AppText variant="bodyStrong">{listing.address}</AppText>
            <AppText variant="detail" color="textTertiary">
              {caption}
            </AppText>
          </Column>
          {unavailableReason ? (
            <StatusChip label={unavailableReason} tone="neutral" />
          ) : (
            showing && <ShowingStatusChip status={showing.status} />
          )}
        </Column>
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          <AppIcon
            icon={isSelected ? Check : Plus}
            size={18}
            color={isSelected ? 'onFill' : 'brand'}
          />
        </View>
      </Row>
    </Selectable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.brandTint,
  },
  selectedIndicator: { backgroundColor: colors.brandFill },
}));
