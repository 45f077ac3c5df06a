import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClockArrowUp from 'lucide-react-native/icons/clock-arrow-up';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import type { ColorName } from '@/constants/theme';
import type { Showing, TourStop } from '@/lib/api/schema';
import { formatDuration, formatTime } from '@/lib/format/time';
import { getActiveDelay } from '@/lib/showing/state';
import { describeConflict, isTimeMoved } from '@/lib/tour/stop';

interface StopNotesProps {
  stop: TourStop;
  showing?: Showing;
}

/** A stop's conflict, moved time, reported delay and approximate location. */
export function StopNotes({ stop, showing }: StopNotesProps): ReactElement {
  const { t } = useTranslation('tour');
  const delayMin = showing && getActiveDelay(showing);
  return (
    <>
      {stop.conflict && (
        <AppText variant="detail" color="error">
          {describeConflict(stop.conflict, 'reason')}
        </AppText>
      )}
      {isTimeMoved(stop) && (
        <StopNote
          icon={ClockArrowUp}
          color="warning"
          text={t('stop.moves', { time: formatTime(stop.showingStart, stop.listing.timeZone) })}
        />
      )}
      {delayMin !== undefined && (
        <StopNote
          icon={Timer}
          color="warning"
          text={t('stop.delayed', { duration: formatDuration(delayMin) })}
        />
      )}
      {stop.isLocationApproximate && (
        <StopNote icon={CircleDashed} color="textTertiary" text={t('stop.approximate')} />
      )}
    </>
  );
}

interface StopNoteProps {
  icon: LucideIcon;
  color: ColorName;
  text: string;
}

function StopNote({ icon, color, text }: StopNoteProps): ReactElement {
  return (
    <Row>
      <AppIcon icon={icon} size={15} color={color} />
      <AppText variant="detail" color={color}>
        {text}
      </AppText>
    </Row>
  );
}
