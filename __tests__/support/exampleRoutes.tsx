import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { TextField } from '@/components/ui/TextField';
import { useAccountSecrets } from '@/hooks/useAccountSecrets';
import { useApiMutation } from '@/hooks/useApiMutation';
import { createAccountStore } from '@/lib/account/createAccountStore';
import { apiClient } from '@/lib/api/client';
import { PERSISTED } from '@/lib/query/persistence';
import { endSession } from '@/lib/stores/session';

import { overrideRoute } from './api/router';
import { buildListing } from './builders';

const useDraftStore = createAccountStore('exampleDraft', { text: '' });

/** Uses every shared mechanism, so that their tests do not depend on a feature's screen. */
function ExampleScreen() {
  const { mls } = useLocalSearchParams<{ mls: string }>();
  const { text } = useDraftStore();
  const secrets = useAccountSecrets();
  const query = useQuery({
    queryKey: ['listings', 'example', mls],
    queryFn: ({ signal }) => apiClient.get('/listings/{mls}', { path: { mls }, signal }),
    ...PERSISTED,
  });
  const update = useApiMutation({
    mutationFn: (body: { text: string }, idempotencyKey) =>
      apiClient.post('/listings/{mls}/updates', { path: { mls }, body, idempotencyKey }),
    successMessage: 'Sent',
  });
  return (
    <Screen header={<StackHeader title="Example" />}>
      <QueryView query={query}>{(listing) => <AppText>{listing.address}</AppText>}</QueryView>
      <TextField
        label="Draft"
        value={text}
        onChangeText={(nextText) => useDraftStore.setState({ text: nextText })}
      />
      <ActionButton isWrite label="Send" onPress={() => update.mutate({ text })} />
      <ActionButton label="Store secret" onPress={() => secrets.setItem('example', 'code 4821')} />
      <ActionButton label="Sign out" onPress={endSession} />
      <DiscardGuard hasChanges={text !== ''} />
    </Screen>
  );
}

/** Options for `renderApp` and `restartApp` that open the example screen. */
export const EXAMPLE = {
  url: '/example/73210458',
  routes: { '(agent)/example/[mls]': ExampleScreen },
};

export const EXAMPLE_ADDRESS = '1 Example Way';

export function serveExample(address = EXAMPLE_ADDRESS) {
  overrideRoute('get', '/listings/{mls}', () => buildListing({ address }));
  overrideRoute('post', '/listings/{mls}/updates', () => ({ recipientCount: 1 }));
}
