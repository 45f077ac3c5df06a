import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { Photo } from '@/components/ui/Photo';
import { useScreenInsets } from '@/components/ui/ScreenInsets';
import { BRAND_GRADIENT, MIN_TOUCH_TARGET, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { joinDetails } from '@/lib/format/text';
import { formatDaysListed } from '@/lib/portal/text';
import { isSellerView, type PortalView } from '@/lib/portal/views';

/** Below the status bar. Large text can make the hero taller. */
export const HERO_HEIGHT = 180;
/** Darker than the shade of `Photo`, so that the small caption stays legible on a white house. */
const TITLE_SHADE_COLORS = [
  'rgba(0, 0, 0, 0)',
  'rgba(0, 0, 0, 0.6)',
  'rgba(0, 0, 0, 0.8)',
] as const;

interface PortalHeroProps {
  view: PortalView;
}

/** The seller's home, or the brand gradient for a buyer and for a home without a photo. */
export function PortalHero({ view }: PortalHeroProps): ReactElement {
  const { t } = useTranslation('portal');
  const insets = useScreenInsets();
  const activity = isSellerView(view) ? view.activity : undefined;
  const photo = activity?.listing.photo;
  const titles = (
    <Column style={styles.titles}>
      <AppText variant="detail" weight="medium" color="onFill">
        {activity
          ? joinDetails(t('seller.caption'), formatDaysListed(activity))
          : t('buyer.caption', { name: view.agent.name })}
      </AppText>
      <AppText role="heading" variant="title" color="onFill" maxFontSizeMultiplier={1.5}>
        {activity?.listing.address ?? t('buyer.title')}
      </AppText>
    </Column>
  );

  const frameStyle = [
    styles.frame,
    { minHeight: insets.top + HERO_HEIGHT, paddingTop: insets.top },
  ];
  if (!photo)
    return (
      <LinearGradient {...BRAND_GRADIENT} style={frameStyle}>
        {titles}
      </LinearGradient>
    );
  return (
    <Photo uri={photo} hasDarkTop style={frameStyle}>
      <LinearGradient colors={TITLE_SHADE_COLORS} locations={[0, 0.45, 1]}>
        {titles}
      </LinearGradient>
    </Photo>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end' },
  // The top padding keeps a long address clear of the button in the corner.
  titles: { padding: SCREEN_MARGIN, paddingTop: MIN_TOUCH_TARGET + SPACING.lg },
});
