import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { Listing } from '@/lib/api/schema';
import { getListingHref } from '@/lib/listing/routes';

import { PhotoPager } from './PhotoPager';

export const PAGER_HEIGHT = 288;
/** Keeps the start of a swipe from showing the pressed look. */
const PRESS_DELAY_MS = 120;

interface ListingPhotoPagerProps {
  listing: Pick<Listing, 'mlsNumber' | 'photos'>;
}

/** The photos at the top of a listing. Each opens the gallery. */
export function ListingPhotoPager({ listing }: ListingPhotoPagerProps): ReactElement {
  const { t } = useTranslation('listing');
  const { mlsNumber, photos } = listing;
  if (photos.length === 0)
    return <Photo uri={null} label={t('photos.title')} style={styles.frame} />;

  return (
    <View style={styles.frame}>
      <PhotoPager
        photos={photos}
        counterStyle={styles.counter}
        renderPhoto={({ uri, index, label }) => (
          <Touchable
            aria-label={label}
            accessibilityHint={t('photos.openHint')}
            unstable_pressDelay={PRESS_DELAY_MS}
            onPress={() => router.navigate(`${getListingHref(mlsNumber, 'photos')}?index=${index}`)}
            style={styles.fill}
          >
            <Photo uri={uri} hasDarkTop style={styles.fill} />
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: PAGER_HEIGHT },
  fill: { flex: 1 },
  counter: { right: SPACING.md, bottom: SPACING.md },
});
