import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Flex';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { User } from '@/lib/api/schema';
import { formatPhone } from '@/lib/format/phone';
import { createThemedStyles } from '@/lib/theme';

interface ProfileSummaryProps {
  user: User;
  trailing?: ReactNode;
}

export function ProfileSummary({ user, trailing }: ProfileSummaryProps): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { name, email, officeName, licenseNo, phone } = user;
  const details = [licenseNo && t('license', { licenseNo }), phone && formatPhone(phone)];
  return (
    <Row gap="lg" style={styles.summary}>
      <Avatar name={name} size={64} />
      <Column fill>
        <AppText variant="lead" weight="bold">
          {name}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {officeName ?? email}
        </AppText>
        {details.filter(Boolean).map((detail) => (
          <AppText key={detail} variant="detail" color="textTertiary">
            {detail}
          </AppText>
        ))}
      </Column>
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
