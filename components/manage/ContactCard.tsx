import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { StatusChip } from '@/components/ui/StatusChip';
import type { ListingContact } from '@/lib/api/schema';
import { formatPhone } from '@/lib/format/phone';
import { joinDetails } from '@/lib/format/text';
import { dialPhone } from '@/lib/links';
import { openManageScreen } from '@/lib/manage/routes';

interface ContactCardProps {
  contact: ListingContact;
  isEditable: boolean;
}

export function ContactCard({ contact, isEditable }: ContactCardProps): ReactElement {
  const { t } = useTranslation('manage');
  const { id, mlsNumber, kind, name, phone, email } = contact;

  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar name={name} />
        <Column fill accessible>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="detail" color="textTertiary">
            {t(`contacts.${kind}`)}
          </AppText>
        </Column>
        <Row gap="xs">
          {phone ? (
            <IconButton
              icon={Phone}
              iconSize={20}
              label={t('contacts.call', { name })}
              onPress={() => dialPhone(phone)}
            />
          ) : null}
          {isEditable && (
            <IconButton
              isWrite
              icon={Pencil}
              iconSize={20}
              label={t('contacts.editNamed', { name })}
              onPress={() => openManageScreen(mlsNumber, 'contact', id)}
            />
          )}
        </Row>
      </Row>
      <AppText selectable variant="detail" color="textSecondary">
        {joinDetails(phone && formatPhone(phone), email)}
      </AppText>
      <Row wrap>
        {contact.isUnreachable && (
          <StatusChip tone="error" icon={TriangleAlert} label={t('contacts.unreachable')} />
        )}
        {contact.mustConfirm && (
          <StatusChip tone="brand" icon={Check} label={t('contacts.mustConfirm')} />
        )}
        {contact.notifySms && (
          <StatusChip tone="neutral" icon={MessageSquare} label={t('contacts.smsChip')} />
        )}
        {contact.notifyEmail && (
          <StatusChip tone="neutral" icon={Mail} label={t('contacts.emailChip')} />
        )}
      </Row>
    </Card>
  );
}
