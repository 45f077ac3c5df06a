import type { ReactElement } from 'react';

import { TimeChangeScreen } from '@/components/showing/TimeChangeScreen';

export default function RescheduleScreen(): ReactElement {
  return <TimeChangeScreen action="reschedule" />;
}
