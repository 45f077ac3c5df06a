import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconAvatar } from '@/components/ui/Avatar';
import { FullBleed } from '@/components/ui/FullBleed';
import { ListItem } from '@/components/ui/ListItem';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { QueryView } from '@/components/ui/QueryView';
import { useSheet } from '@/hooks/useSheet';
import { useToursQuery } from '@/hooks/useTours';
import type { ListingReference } from '@/lib/api/schema';
import { getNewTourId, storeDraft, useNewTourDrafts } from '@/lib/stores/tourDrafts';
import { addListingStop, createEmptyDraft } from '@/lib/tour/draft';

import { DraftOption, SavedTourOption, type TourOptionProps } from './TourOptions';

interface AddToTourButtonProps {
  listing: ListingReference;
}

export function AddToTourButton({ listing }: AddToTourButtonProps): ReactElement {
  const { t } = useTranslation('tour');
  const sheet = useSheet();
  return (
    <>
      <ActionButton isWrite variant="outlined" label={t('add.action')} onPress={sheet.open} />
      <ModalSheet {...sheet.props} title={t('add.action')}>
        <TourOptionList listing={listing} onAdded={sheet.close} />
      </ModalSheet>
    </>
  );
}

function TourOptionList(optionProps: TourOptionProps): ReactElement {
  const { t } = useTranslation('tour');
  const drafts = useNewTourDrafts();
  const toursQuery = useToursQuery('upcoming');
  const placeholder = (
    <LoadingPlaceholder repeatCount={2}>
      <PlaceholderBlock height={44} />
    </LoadingPlaceholder>
  );

  function startTour(): void {
    const tourId = getNewTourId();
    storeDraft(tourId, addListingStop(createEmptyDraft(), optionProps.listing));
    optionProps.onAdded();
    router.navigate(`/tour/${tourId}`);
  }

  return (
    <FullBleed>
      <ListItem
        isWrite
        label={t('newTour')}
        description={t('add.newDescription')}
        leading={<IconAvatar icon={Plus} />}
        onPress={startTour}
      />
      {drafts.map(([tourId, draft]) => (
        <DraftOption key={tourId} tourId={tourId} draft={draft} {...optionProps} />
      ))}
      <QueryView query={toursQuery} loading={placeholder}>
        {({ items }) =>
          items
            .filter((tour) => tour.allowedActions.includes('edit'))
            .map((tour) => <SavedTourOption key={tour.id} tour={tour} {...optionProps} />)
        }
      </QueryView>
    </FullBleed>
  );
}
