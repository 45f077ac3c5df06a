import CalendarX from 'lucide-react-native/icons/calendar-x';
import Info from 'lucide-react-native/icons/info';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Showing } from '@/lib/api/schema';
import { openManageScreen } from '@/lib/manage/routes';
import { getActiveDelay, isShowingActive } from '@/lib/showing/state';
import { describeOutcome } from '@/lib/showing/text';

interface ShowingNoticesProps {
  showing: Showing;
}

/** Notices for a decline, a cancellation, a delay, a pending listing and unreachable contacts. */
export function ShowingNotices({ showing }: ShowingNoticesProps): ReactElement {
  const { t } = useTranslation('showing');
  const { status, listing, unreachableContactNames } = showing;
  const delayMin = getActiveDelay(showing);
  return (
    <>
      {(status === 'declined' || status === 'cancelled') && (
        <Notice
          tone={status === 'declined' ? 'error' : 'neutral'}
          icon={CalendarX}
          title={t(`outcome.${status}Title`)}
          message={describeOutcome(showing)}
        />
      )}
      {delayMin !== undefined && (
        <Notice
          tone="warning"
          icon={Timer}
          message={t(showing.isShowingAgent ? 'late.own' : 'late.other', {
            name: showing.showingAgent.name,
            count: delayMin,
          })}
        />
      )}
      {isShowingActive(showing) && listing.status === 'pending' && (
        <Notice tone="warning" icon={Info} message={t('detail.listingPending')} />
      )}
      {unreachableContactNames.length > 0 && (
        <Notice
          tone="warning"
          icon={PhoneMissed}
          title={t('unreachable.title', { names: unreachableContactNames.join(', ') })}
          message={t('unreachable.message')}
          action={{
            label: t('unreachable.action'),
            onPress: () => openManageScreen(listing.mlsNumber, 'contacts'),
          }}
        />
      )}
    </>
  );
}
