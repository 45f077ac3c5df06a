import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { useScreenInsets } from '@/components/ui/ScreenInsets';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import type { Listing } from '@/lib/api/schema';
import { goBack } from '@/lib/navigation';

import { PhotoPager } from './PhotoPager';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoGalleryProps {
  listing: Pick<Listing, 'address' | 'photos'>;
  /** The first photo is shown if no photo has this index. */
  initialIndex: number;
}

export function PhotoGallery({ listing, initialIndex }: PhotoGalleryProps): ReactElement {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const { address, photos } = listing;

  return (
    <View style={styles.gallery}>
      <PhotoPager
        photos={photos}
        initialIndex={photos[initialIndex] ? initialIndex : 0}
        counterStyle={[styles.counter, { bottom: insets.bottom + SPACING.xxl }]}
        renderPhoto={({ uri, label }) => <ZoomablePhoto uri={uri} label={label} />}
      />
      <Row style={[styles.header, { top: insets.top }]}>
        <IconButton icon={X} variant="overlay" label={t('close')} onPress={goBack} />
        <AppText
          role="heading"
          variant="navigation"
          color="onFill"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {address}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, backgroundColor: 'black' },
  header: { position: 'absolute', right: SPACING.sm, left: SPACING.sm },
  title: { flex: 1, marginRight: MIN_TOUCH_TARGET + SPACING.sm },
  counter: { alignSelf: 'center' },
});
