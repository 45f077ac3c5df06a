import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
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
  const { t } = useTranslation(['manage', 'common']);
  const { id, mlsNumber, kind, name, phone, email } = contact;

  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar name={name} />
        <Column fill accessible>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="detail" color="textTertiary">
            {joinDetails(t(`contacts.${kind}`), phone && formatPhone(phone))}
          </AppText>
          {Boolean(email) && (
            <AppText variant="detail" color="textTertiary">
              {email}
            </AppText>
          )}
        </Column>
      </Row>
      <ContactChips contact={contact} />
      <Grid>
        {phone ? (
          <ActionButton
            isCompact
            variant="outlined"
            icon={Phone}
            label={t('contacts.call')}
            aria-label={t('common:callNamed', { name })}
            onPress={() => dialPhone(phone)}
          />
        ) : null}
        {isEditable && (
          <ActionButton
            isWrite
            isCompact
            variant="outlined"
            icon={Pencil}
            label={t('contacts.edit')}
            aria-label={t('contacts.editNamed', { name })}
            onPress={() => openManageScreen(mlsNumber, 'contact', id)}
          />
        )}
      </Grid>
    </Card>
  );
}

function ContactChips({ contact }: Pick<ContactCardProps, 'contact'>): ReactElement {
  const { t } = useTranslation('manage');
  return (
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
  );
}
