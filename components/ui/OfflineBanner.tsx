import { useIsFocused } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Flex';
import { useScreenInsets } from './ScreenInsets';
import { useAnnouncement } from './useAnnouncement';

interface OfflineBannerProps {
  detail?: string;
}

export function OfflineBanner({ detail }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  // Every mounted screen has a banner, and only the visible one speaks.
  useAnnouncement(useIsFocused() && t('offline.title'));
  return (
    <Row
      wrap
      accessible
      role="status"
      style={[styles.banner, { paddingTop: insets.top + SPACING.sm }]}
    >
      <AppIcon icon={WifiOff} size={16} color="warning" />
      <AppText variant="detail" weight="semibold" color="warning">
        {t('offline.title')}
      </AppText>
      {detail !== undefined && (
        <AppText variant="detail" color="warning">
          {detail}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    rowGap: 0,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.warningTint,
  },
}));
