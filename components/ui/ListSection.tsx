import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { AppText } from './AppText';
import { Column } from './Flex';

interface ListSectionProps {
  title?: string;
  /** A sentence below the rows. */
  footnote?: string;
  children: ReactNode;
}

/** Full-width rows under an uppercase heading. Its parent has no horizontal padding. */
export function ListSection({ title, footnote, children }: ListSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title !== undefined && (
        <AppText role="heading" variant="overline" color="textTertiary" style={styles.text}>
          {title}
        </AppText>
      )}
      <View style={styles.rows}>{children}</View>
      {footnote !== undefined && (
        <AppText variant="detail" color="textTertiary" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  text: { paddingHorizontal: SCREEN_MARGIN },
  rows: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
