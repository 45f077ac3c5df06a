import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { TourOptimizer } from '@/hooks/useTourOptimizer';
import { formatTime } from '@/lib/format/time';
import { hasConflict } from '@/lib/tour/stop';

interface AlternativeNoticeProps {
  optimizer: TourOptimizer;
}

/** Offers the longer order that Optimize found, and says what the extra driving gains. */
export function AlternativeNotice({ optimizer }: AlternativeNoticeProps): ReactElement | null {
  const { t } = useTranslation('tour');
  const { plan } = optimizer;
  const alternative = plan?.alternative;
  const lastStop = alternative?.stops.at(-1);
  if (!plan || !alternative || !lastStop) return null;
  const resolvesConflicts = plan.stops.some(hasConflict) && !alternative.stops.some(hasConflict);

  return (
    <Notice
      tone={resolvesConflicts ? 'error' : 'brand'}
      message={t(resolvesConflicts ? 'optimize.onTime' : 'optimize.earlier', {
        count: alternative.totalDriveMin - plan.totalDriveMin,
        time: formatTime(lastStop.end, lastStop.listing.timeZone),
      })}
      action={{
        label: t('optimize.useAlternative'),
        isWrite: true,
        onPress: () => optimizer.acceptAlternative(alternative),
      }}
    />
  );
}
