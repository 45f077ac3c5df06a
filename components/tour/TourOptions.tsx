import Check from 'lucide-react-native/icons/check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { ListItem } from '@/components/ui/ListItem';
import { Photo } from '@/components/ui/Photo';
import { StatusChip } from '@/components/ui/StatusChip';
import { useShowingsQuery } from '@/hooks/useShowings';
import { useSaveTourMutation } from '@/hooks/useTours';
import type { ListingReference, Tour } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';
import { playSuccessHaptic } from '@/lib/haptics';
import { i18n } from '@/lib/i18n';
import { storeDraft, useStoredDraft } from '@/lib/stores/tourDrafts';
import { useColors } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import {
  addListingStop,
  createDraftFromTour,
  createStop,
  findStop,
  MAX_STOP_COUNT,
  type TourDraft,
} from '@/lib/tour/draft';
import { buildInputWithStop, linkShowing } from '@/lib/tour/input';
import { describeDraft, getDraftTitle } from '@/lib/tour/summary';

export interface TourOptionProps {
  listing: ListingReference;
  onAdded: () => void;
}

interface DraftOptionProps extends TourOptionProps {
  tourId: string;
  draft: TourDraft;
}

/** Adds `listing` to a draft on the phone. */
export function DraftOption({ tourId, draft, listing, onAdded }: DraftOptionProps): ReactElement {
  function addStop(): void {
    storeDraft(tourId, addListingStop(draft, listing));
    playSuccessHaptic();
    showToast('success', getAddedMessage(draft));
    onAdded();
  }

  return <OptionRow isDraft draft={draft} listing={listing} onPress={addStop} />;
}

interface SavedTourOptionProps extends TourOptionProps {
  tour: Tour;
}

/** Saves `tour` with `listing` as its last stop, or adds it to the tour's unsaved changes. */
export function SavedTourOption({ tour, listing, onAdded }: SavedTourOptionProps): ReactElement {
  const storedDraft = useStoredDraft(tour.id);
  const showingsQuery = useShowingsQuery({ role: 'showingAgent', mlsNumber: listing.mlsNumber });
  const draft = createDraftFromTour(tour);
  const saveMutation = useSaveTourMutation({ successMessage: getAddedMessage(draft) });

  function addStop(): void {
    const stop = linkShowing(createStop(listing), draft, showingsQuery.data?.items ?? []);
    saveMutation.mutate(
      { tourId: tour.id, body: buildInputWithStop(tour, stop) },
      { onSuccess: onAdded },
    );
  }

  if (storedDraft) {
    return <DraftOption tourId={tour.id} draft={storedDraft} listing={listing} onAdded={onAdded} />;
  }
  return (
    <OptionRow
      draft={draft}
      listing={listing}
      isLoading={showingsQuery.isLoading || saveMutation.isPending}
      onPress={addStop}
    />
  );
}

function getAddedMessage(previousDraft: TourDraft): string {
  return i18n.t('tour:add.added', { number: previousDraft.stops.length + 1 });
}

interface OptionRowProps {
  draft: TourDraft;
  listing: ListingReference;
  isDraft?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

function OptionRow({ draft, listing, isDraft, isLoading, onPress }: OptionRowProps): ReactElement {
  const { t } = useTranslation('tour');
  const colors = useColors();
  const content = {
    label: getDraftTitle(draft),
    description: joinDetails(describeDraft(draft), isDraft && t('unsaved.draft.label')),
    leading: <Photo uri={draft.stops[0]?.listing.photo} size={44} />,
  };

  if (findStop(draft.stops, listing.mlsNumber)) {
    const chip = <StatusChip label={t('add.alreadyAdded')} tone="success" icon={Check} />;
    return <ListItem {...content} trailing={chip} />;
  }
  if (draft.stops.length >= MAX_STOP_COUNT) {
    return <ListItem {...content} trailing={<StatusChip label={t('add.full')} tone="neutral" />} />;
  }
  return (
    <ListItem
      {...content}
      isWrite
      disabled={isLoading}
      trailing={
        isLoading ? (
          <ActivityIndicator aria-hidden color={colors.brand} />
        ) : (
          <AppIcon icon={CirclePlus} size={24} color="brand" />
        )
      }
      onPress={onPress}
    />
  );
}
