import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { ModalSheet } from '@/components/ui/ModalSheet';
import type { InboxEntry } from '@/lib/api/schema';
import { formatDayAndTime } from '@/lib/format/time';
import { getPhoneTimeZone } from '@/lib/format/zone';
import { getListingHref } from '@/lib/listing/routes';

import { InboxAvatar } from './InboxAvatar';

interface InboxEntrySheetProps {
  entry: InboxEntry;
  onClose: () => void;
}

/** The whole text of an entry that has no showing to open, such as a listing update. */
export function InboxEntrySheet({ entry, onClose }: InboxEntrySheetProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { title, address, at, body, mlsNumber } = entry;
  return (
    <ModalSheet isOpen onClose={onClose} title={title}>
      <Row gap="md">
        <InboxAvatar entry={entry} />
        <Column fill>
          {Boolean(address) && <AppText variant="bodyStrong">{address}</AppText>}
          <AppText variant="detail" color="textTertiary">
            {formatDayAndTime(at, getPhoneTimeZone())}
          </AppText>
        </Column>
      </Row>
      <AppText selectable>{body}</AppText>
      {mlsNumber ? (
        <ActionButton
          variant="outlined"
          label={t('viewListing')}
          onPress={() => {
            onClose();
            router.navigate(getListingHref(mlsNumber));
          }}
        />
      ) : null}
    </ModalSheet>
  );
}
