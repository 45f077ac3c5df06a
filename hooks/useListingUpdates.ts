import { apiClient } from '@/lib/api/client';
import type { ListingUpdateResult, MessageInput } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';

import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useSendListingUpdateMutation(
  mlsNumber: string,
): ApiMutation<ListingUpdateResult, MessageInput> {
  return useApiMutation({
    mutationFn: (body, idempotencyKey) =>
      apiClient.post('/listings/{mls}/updates', { path: { mls: mlsNumber }, body, idempotencyKey }),
    onSuccess: ({ recipientCount: count }) => {
      if (count > 0) showToast('success', i18n.t('manage:update.sent', { count }));
    },
    reporting: 'inline',
  });
}
