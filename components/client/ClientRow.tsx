import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Flex';
import { Touchable } from '@/components/ui/Touchable';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useSheet } from '@/hooks/useSheet';
import type { ClientLink } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';
import { createThemedStyles } from '@/lib/theme';

import { ClientActions } from './ClientActions';
import { InviteStatusChip } from './InviteStatusChip';

interface ClientRowProps {
  link: ClientLink;
  description: string;
}

/** A client and the state of their invite. It opens the client's actions. */
export const ClientRow = memo(function ClientRow({
  link,
  description,
}: ClientRowProps): ReactElement {
  const { t } = useTranslation('client');
  const styles = useStyles();
  const sheet = useSheet();

  return (
    <>
      <Touchable
        aria-label={joinDetails(link.name, description, t(`status.${link.inviteStatus}`))}
        onPress={sheet.open}
        style={styles.row}
      >
        <Avatar name={link.name} />
        <Row fill wrap gap="xs" justify="space-between">
          <Column style={styles.labels}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {link.name}
            </AppText>
            <AppText variant="detail" color="textTertiary" numberOfLines={2}>
              {description}
            </AppText>
          </Column>
          <Column>
            <InviteStatusChip status={link.inviteStatus} />
          </Column>
        </Row>
      </Touchable>
      {sheet.props.isOpen && <ClientActions link={link} onClose={sheet.close} />}
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // The chip wraps below the labels when they would be narrower than `flexBasis`.
  labels: { flexGrow: 1, flexBasis: 120 },
}));
