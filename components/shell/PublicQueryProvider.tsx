import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';

import { createQueryClient } from '@/lib/query/cache';

interface PublicQueryProviderProps {
  children: ReactNode;
}

/**
 * Gives a public route a query cache of its own. Its data belongs to a link, and it stays mounted
 * through a change of session, which discards the account's cache.
 */
export function PublicQueryProvider({ children }: PublicQueryProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
