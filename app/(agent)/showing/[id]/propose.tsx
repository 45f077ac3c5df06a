import type { ReactElement } from 'react';

import { TimeChangeScreen } from '@/components/showing/TimeChangeScreen';

export default function ProposeTimeScreen(): ReactElement {
  return <TimeChangeScreen action="propose" />;
}
