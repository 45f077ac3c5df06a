import { Redirect } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { getHomeHref } from '@/lib/account/access';
import { setPendingHref, useSessionStore } from '@/lib/stores/session';

export default function HomeRedirect(): ReactElement {
  // Read once, because clearing `pendingHref` must not change the destination.
  const [state] = useState(useSessionStore.getState);

  useEffect(() => {
    if (state.session) setPendingHref(null);
  }, [state]);

  return <Redirect href={getHomeHref(state)} withAnchor={state.pendingHref !== null} />;
}
