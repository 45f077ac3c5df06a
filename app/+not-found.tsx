import type { ReactElement } from 'react';

import { NotFoundPlaceholder } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';

export default function UnknownRouteScreen(): ReactElement {
  return (
    <Screen>
      <NotFoundPlaceholder />
    </Screen>
  );
}
