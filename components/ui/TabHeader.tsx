import type { ReactElement, ReactNode } from 'react';

import { MIN_TOUCH_TARGET, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { useScreenInsets } from './ScreenInsets';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Shown below the title, for example chips or a search field. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, trailing, children }: TabHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  return (
    <Column
      gap="sm"
      style={[styles.header, { paddingTop: Math.max(insets.top, SPACING.sm) + SPACING.xs }]}
    >
      <Row wrap justify="space-between">
        <Column justify="center" style={styles.titles}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="detail" color="textTertiary" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  titles: { flexShrink: 1, minHeight: MIN_TOUCH_TARGET },
}));
