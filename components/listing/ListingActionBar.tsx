import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToTourButton } from '@/components/tour/AddToTourButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { ActionButton } from '@/components/ui/ActionButton';
import type { Listing } from '@/lib/api/schema';
import { getListingHref } from '@/lib/listing/routes';

interface ListingActionBarProps {
  listing: Listing;
}

export function ListingActionBar({ listing }: ListingActionBarProps): ReactElement | null {
  const { t } = useTranslation('listing');
  const { mlsNumber, isListingAgent, unbookableReason } = listing;

  function openRequestForm(): void {
    router.navigate(getListingHref(mlsNumber, 'request'));
  }

  if (isListingAgent) {
    return (
      <ActionBar>
        {!unbookableReason && (
          <ActionButton
            isWrite
            variant="outlined"
            label={t('actions.book')}
            onPress={openRequestForm}
          />
        )}
        <ActionButton
          label={t('actions.manage')}
          onPress={() => router.navigate(getListingHref(mlsNumber, 'manage'))}
        />
      </ActionBar>
    );
  }
  if (unbookableReason) return null;

  return (
    <ActionBar>
      <AddToTourButton listing={listing} />
      <ActionButton isWrite label={t('actions.request')} onPress={openRequestForm} />
    </ActionBar>
  );
}
