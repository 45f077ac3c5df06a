import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShowingStatusChip } from '@/components/showing/ShowingStatusChip';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { Showing } from '@/lib/api/schema';
import { formatDayAndTimeRange } from '@/lib/format/time';
import { summarizeShowing } from '@/lib/showing/text';
import { createThemedStyles } from '@/lib/theme';

interface ThreadShowingLinkProps {
  showing: Showing;
}

/** The showing that a thread is about, pinned above its messages. */
export function ThreadShowingLink({ showing }: ThreadShowingLinkProps): ReactElement {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const { id, listing, status, isNoShow } = showing;
  return (
    <Touchable
      aria-label={t('thread.viewShowing', { summary: summarizeShowing(showing) })}
      onPress={() => router.navigate(`/showing/${id}`)}
      style={styles.bar}
    >
      <Photo uri={listing.photo} size={44} />
      <Column fill>
        <Row justify="space-between">
          <Column fill>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {listing.address}
            </AppText>
          </Column>
          <ShowingStatusChip status={status} isNoShow={isNoShow} />
        </Row>
        <AppText variant="detail" color="textTertiary" numberOfLines={1}>
          {formatDayAndTimeRange(showing, listing.timeZone)}
        </AppText>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
