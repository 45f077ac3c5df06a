import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_TARGET, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { goBack } from '@/lib/navigation';
import { createThemedStyles } from '@/lib/theme';

import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { useScreenInsets } from './ScreenInsets';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** One `IconButton`. */
  trailing?: ReactNode;
}

export function StackHeader({ title, subtitle, trailing }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  return (
    <Row gap="xs" style={[styles.header, { paddingTop: insets.top }]}>
      <IconButton icon={ChevronLeft} iconSize={26} label={t('back')} onPress={goBack} />
      <Column fill>
        <AppText
          role="heading"
          variant="navigation"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textTertiary" align="center" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </Column>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

/** The back button of a screen that starts with a photo. Render it after the scrolling content. */
export function FloatingBackButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  return (
    <IconButton
      icon={ChevronLeft}
      iconSize={24}
      variant="overlay"
      label={t('back')}
      onPress={goBack}
      style={[styles.floating, { top: insets.top + SPACING.sm }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  trailing: { minWidth: MIN_TOUCH_TARGET },
  floating: { position: 'absolute', left: SCREEN_MARGIN },
}));
