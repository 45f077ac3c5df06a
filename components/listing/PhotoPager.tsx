import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { StatusChip } from '@/components/ui/StatusChip';
import { useAdapters } from '@/lib/adapters/context';

/** A pager mounts every page, and a listing can have 100 photos: only those this near are loaded. */
const PRELOAD_DISTANCE = 2;

interface PhotoPage {
  uri: string;
  index: number;
  /** Accessible name. */
  label: string;
}

interface PhotoPagerProps {
  photos: string[];
  initialIndex?: number;
  renderPhoto: (page: PhotoPage) => ReactElement;
  /** The absolute position of the counter. */
  counterStyle: StyleProp<ViewStyle>;
}

/** Swipeable photos with a counter. It fills its parent. */
export function PhotoPager({
  photos,
  initialIndex = 0,
  renderPhoto,
  counterStyle,
}: PhotoPagerProps): ReactElement {
  const { t } = useTranslation('listing');
  const { Pager } = useAdapters();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const total = photos.length;
  // An MLS sync can remove photos while the pager is open.
  const currentIndex = Math.min(selectedIndex, total - 1);

  return (
    <>
      <Pager initialIndex={initialIndex} onIndexChange={setSelectedIndex} style={styles.fill}>
        {photos.map((uri, index) => (
          <View key={index} style={styles.fill}>
            {Math.abs(index - currentIndex) <= PRELOAD_DISTANCE &&
              renderPhoto({ uri, index, label: t('photos.label', { number: index + 1, total }) })}
          </View>
        ))}
      </Pager>
      <View style={[styles.counter, counterStyle]}>
        <StatusChip
          tone="overlay"
          label={t('photos.counter', { number: currentIndex + 1, total })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  counter: { position: 'absolute', pointerEvents: 'none' },
});
