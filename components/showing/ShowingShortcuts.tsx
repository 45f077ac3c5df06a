import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '@/components/ui/ActionTile';
import { Grid } from '@/components/ui/Grid';
import { useNow } from '@/hooks/useNow';
import { openDirections } from '@/lib/directions';
import { dialPhone } from '@/lib/links';
import { getOtherAgent, isActionAllowed, isOnLaterDay } from '@/lib/showing/state';

import type { ShowingActionProps } from './useShowingSheets';

export function ShowingShortcuts({ showing, onOpenSheet }: ShowingActionProps): ReactElement {
  const { t } = useTranslation(['showing', 'common']);
  const nowMs = useNow();
  const phone = getOtherAgent(showing)?.phone;
  const canReportLate = isActionAllowed(showing, 'reportLate') && !isOnLaterDay(showing, nowMs);
  return (
    <Grid>
      <ActionTile
        icon={Navigation}
        label={t('common:directions')}
        onPress={() => openDirections(showing.listing)}
      />
      {canReportLate && (
        <ActionTile
          isWrite
          icon={Timer}
          label={t('actions.reportLate')}
          onPress={() => onOpenSheet('reportLate', showing)}
        />
      )}
      {/* Three tiles fit a small phone, and the header always links to the thread. */}
      {!canReportLate && isActionAllowed(showing, 'message') && (
        <ActionTile
          icon={MessageCircle}
          label={t('actions.message')}
          onPress={() => router.navigate(`/showing/${showing.id}/messages`)}
        />
      )}
      {phone ? (
        <ActionTile icon={Phone} label={t('actions.callAgent')} onPress={() => dialPhone(phone)} />
      ) : null}
    </Grid>
  );
}
