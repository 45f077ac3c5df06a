import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { useScreenInsets } from '@/components/ui/ScreenInsets';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { goBack } from '@/lib/navigation';
import { useSessionUser } from '@/lib/stores/session';

/** The wordmark, with a way into the rest of the app for a visitor who is signed in. */
export function ConfirmationHeader(): ReactElement {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const user = useSessionUser();
  return (
    <Row style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.side} />
      <Row fill justify="center">
        <BrandMark size={22} color="brand" />
        <AppText variant="lead" weight="extrabold" color="brand" maxFontSizeMultiplier={1.5}>
          {t('appName')}
        </AppText>
      </Row>
      <View style={styles.side}>
        {user && <IconButton icon={X} color="textTertiary" label={t('close')} onPress={goBack} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs },
  side: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
});
