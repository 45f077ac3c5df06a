import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListingRow } from '@/components/listing/ListingRow';
import { IconAvatar } from '@/components/ui/Avatar';
import { FullBleed } from '@/components/ui/FullBleed';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { formatDayAndTime, formatDayAndTimeRange } from '@/lib/format/time';
import { startActing } from '@/lib/stores/session';

import type { CallSheetProps } from './CallRecordSheets';

const ICON_SIZE = 36;

export type CallOutcome = 'yes' | 'no' | 'undecided';

interface CallAnswerSheetProps extends CallSheetProps {
  onSelect: (outcome: CallOutcome) => void;
}

export function CallAnswerSheet({ call, onSelect, onClose }: CallAnswerSheetProps): ReactElement {
  const { t } = useTranslation('operator');
  const { name, reason, listing, listingAgent, showingId, waitingSince } = call;
  return (
    <ModalSheet isOpen onClose={onClose} title={t('answer.title', { name })}>
      <ListingRow listing={listing} caption={formatDayAndTimeRange(call, listing.timeZone)} />
      <FullBleed>
        <ListSection
          footnote={t('answer.waitingSince', {
            time: formatDayAndTime(waitingSince, listing.timeZone),
          })}
        >
          <ListItem
            leading={<IconAvatar icon={Check} tone="success" size={ICON_SIZE} />}
            label={t('answer.yes')}
            onPress={() => onSelect('yes')}
          />
          <ListItem
            leading={<IconAvatar icon={X} tone="error" size={ICON_SIZE} />}
            label={t('answer.no')}
            onPress={() => onSelect('no')}
          />
          {listingAgent && (
            <ListItem
              isWrite
              leading={<IconAvatar icon={CalendarClock} size={ICON_SIZE} />}
              label={t('answer.otherTime')}
              description={t('answer.otherTimeDescription', { name: listingAgent.name })}
              onPress={() => startActing(listingAgent, `/showing/${showingId}`)}
            />
          )}
          {reason === 'unreachable' && (
            <ListItem
              leading={<IconAvatar icon={Clock} tone="warning" size={ICON_SIZE} />}
              label={t('answer.undecided')}
              description={t('answer.undecidedDescription')}
              onPress={() => onSelect('undecided')}
            />
          )}
        </ListSection>
      </FullBleed>
    </ModalSheet>
  );
}
