import Car from 'lucide-react-native/icons/car';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

export const TIMELINE_MARKER_SIZE = 28;

export interface TimelineRowProps {
  marker: ReactNode;
  /** Draws a line to the next row. */
  hasConnector?: boolean;
  /** Describes the drive to the next row. */
  legText?: string;
  onPress?: () => void;
  children: ReactNode;
}

/** One point of a route, and the leg that leaves it. */
export function TimelineRow({
  marker,
  hasConnector = false,
  legText,
  onPress,
  children,
}: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <Row gap="md" align="stretch" style={styles.row}>
      <Column align="center" gap="xs">
        <View style={styles.marker}>{marker}</View>
        {hasConnector && <View style={styles.connector} />}
      </Column>
      <Column fill gap="sm" style={hasConnector && styles.connectedContent}>
        {children}
        {legText !== undefined && (
          <Row>
            <AppIcon icon={Car} size={15} color="textTertiary" />
            <AppText variant="caption" color="textTertiary">
              {legText}
            </AppText>
          </Row>
        )}
      </Column>
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: MIN_TOUCH_TARGET },
  marker: {
    width: TIMELINE_MARKER_SIZE,
    height: TIMELINE_MARKER_SIZE,
    marginTop: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: { flex: 1, width: 2, borderRadius: RADII.pill, backgroundColor: colors.divider },
  connectedContent: { paddingBottom: SPACING.md },
}));
