import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { InboxEntry } from '@/lib/api/schema';
import { formatAge } from '@/lib/format/time';
import { createThemedStyles } from '@/lib/theme';

import { InboxAvatar } from './InboxAvatar';

interface InboxRowProps {
  entry: InboxEntry;
  nowMs: number;
  onPress: () => void;
}

export function InboxRow({ entry, nowMs, onPress }: InboxRowProps): ReactElement {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const { title, address, body, isUnread } = entry;
  const age = formatAge(entry.at, nowMs);
  const label = [isUnread && t('unread'), title, address, body, age].filter(Boolean).join(', ');
  // The body of an operator's action ends with what to do if the caller was an impostor.
  const bodyLineCount = entry.kind === 'operatorAction' ? undefined : 2;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.row, isUnread && styles.unread]}>
      <InboxAvatar entry={entry} />
      <Column fill style={styles.text}>
        <Row>
          <Column fill>
            <AppText variant="label" weight={isUnread ? 'bold' : 'semibold'} numberOfLines={2}>
              {title}
            </AppText>
          </Column>
          <AppText variant="caption" color={isUnread ? 'textSecondary' : 'textTertiary'}>
            {age}
          </AppText>
          {isUnread && <View style={styles.unreadDot} />}
        </Row>
        {Boolean(address) && (
          <AppText variant="caption" color="brand" numberOfLines={1}>
            {address}
          </AppText>
        )}
        <AppText variant="detail" color="textSecondary" numberOfLines={bodyLineCount}>
          {body}
        </AppText>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 14,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  unread: { backgroundColor: colors.brandTint },
  text: { gap: 1 },
  unreadDot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.brand },
}));
