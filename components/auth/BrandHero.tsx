import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { useScreenInsets } from '@/components/ui/ScreenInsets';
import { BRAND_GRADIENT, RADII, SPACING } from '@/constants/theme';

/** Fills the space above the sign-in form, and continues behind the form's rounded corners. */
export function BrandHero(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useScreenInsets();
  return (
    <LinearGradient
      {...BRAND_GRADIENT}
      style={[styles.hero, { paddingTop: insets.top + SPACING.lg }]}
    >
      <View style={styles.mark}>
        <BrandMark size={46} color="onFill" />
      </View>
      <AppText variant="display" color="onFill" maxFontSizeMultiplier={1.3}>
        {t('common:appName')}
      </AppText>
      <AppText color="onFill" align="center">
        {t('tagline')}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -RADII.sheet,
    paddingBottom: RADII.sheet + SPACING.xxl,
    paddingHorizontal: SPACING.xxl,
  },
  mark: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: 'rgba(255, 255, 255, 0.16)',
  },
});
