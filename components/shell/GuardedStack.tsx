import { Stack, useFocusEffect, useNavigation, usePathname } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';

import { GROUP_RULES, type RouteGroup } from '@/lib/account/access';
import { RESET_ACTION } from '@/lib/navigation';
import { getAccountScope, setPendingHref, useSessionStore } from '@/lib/stores/session';

interface GuardedStackProps {
  group: RouteGroup;
}

/**
 * The navigator of a route group. If the session may not open the group, or the account changes,
 * it drops the whole navigation history and starts again from the index route.
 */
export function GuardedStack({ group }: GuardedStackProps): ReactElement {
  const isAllowed = useSessionStore(GROUP_RULES[group]);
  const scope = useSessionStore(getAccountScope);
  const [initialScope] = useState(scope);

  if (isAllowed && scope === initialScope) return <Stack screenOptions={{ headerShown: false }} />;
  // Only a deep link mounts a protected group while nobody is signed in.
  return <NavigationReset isDeepLink={scope === null && initialScope === null} />;
}

function NavigationReset({ isDeepLink }: { isDeepLink: boolean }): null {
  const navigation = useNavigation();
  const pathname = usePathname();
  useFocusEffect(
    useCallback(() => {
      if (isDeepLink && pathname !== '/') setPendingHref(pathname);
      navigation.dispatch(RESET_ACTION);
    }, [isDeepLink, navigation, pathname]),
  );
  return null;
}
