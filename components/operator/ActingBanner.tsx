import Headset from 'lucide-react-native/icons/headset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET, RADII, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { stopActing } from '@/lib/stores/session';
import { createThemedStyles } from '@/lib/theme';
import { hideToast } from '@/lib/toast';

// The banner is on every screen, so very large text would leave no room for the content.
const MAX_FONT_SCALE = 1.5;

interface ActingBannerProps {
  agentName: string;
}

export function ActingBanner({ agentName }: ActingBannerProps): ReactElement {
  const { t } = useTranslation('operator');
  const styles = useStyles();
  return (
    <Row style={styles.banner}>
      <AppIcon icon={Headset} size={18} color="onFill" />
      <Column fill>
        <AppText
          variant="label"
          weight="semibold"
          color="onFill"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('banner.title', { name: agentName })}
        </AppText>
      </Column>
      <Touchable aria-label={t('banner.end')} onPress={endActing} style={styles.touchTarget}>
        <View style={styles.endButton}>
          <AppText
            variant="detail"
            weight="bold"
            color="onFill"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('banner.end')}
          </AppText>
        </View>
      </Touchable>
    </Row>
  );
}

function endActing(): void {
  // A toast outlives its screen, and can name the agent's client or listing.
  hideToast();
  stopActing();
}

const useStyles = createThemedStyles((colors) => ({
  banner: { paddingHorizontal: SCREEN_MARGIN },
  touchTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  endButton: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.onFill,
  },
}));
