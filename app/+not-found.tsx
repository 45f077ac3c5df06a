import type { ReactElement } from 'react';

import { NotFoundPlaceholder } from '@/components/ui/NotFoundPlaceholder';
import { Screen } from '@/components/ui/Screen';

export default function UnknownRouteScreen(): ReactElement {
  return (
    <Screen>
      <NotFoundPlaceholder />
    </Screen>
  );
}
