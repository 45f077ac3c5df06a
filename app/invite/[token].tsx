import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { HeroScreen } from '@/components/auth/HeroScreen';
import { InviteDetails } from '@/components/invite/InviteDetails';
import { findInviteFailure, UnusableInvite } from '@/components/invite/UnusableInvite';
import { PublicQueryProvider } from '@/components/shell/PublicQueryProvider';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { QueryView } from '@/components/ui/QueryView';
import { useAcceptInviteMutation, useInviteQuery } from '@/hooks/useInvite';
import { RESET_ACTION } from '@/lib/navigation';

export default function InviteScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return (
    <HeroScreen>
      {/* A second link reuses this screen, and must not inherit the first one's error. */}
      <PublicQueryProvider key={token}>
        <InviteFlow token={token} />
      </PublicQueryProvider>
    </HeroScreen>
  );
}

interface InviteFlowProps {
  token: string;
}

function InviteFlow({ token }: InviteFlowProps): ReactElement {
  const acceptance = useAcceptInviteMutation(token);
  const navigation = useNavigation();
  const isAccepting = acceptance.isPending || acceptance.isSuccess;
  // A refetch during the acceptance would report the invite as used.
  const inviteQuery = useInviteQuery(token, { enabled: !isAccepting });
  const failure = findInviteFailure(acceptance.error) ?? findInviteFailure(inviteQuery.error);
  if (failure) return <UnusableInvite failure={failure} />;

  return (
    <QueryView
      query={inviteQuery}
      loading={
        <LoadingPlaceholder repeatCount={4} isFlush>
          <PlaceholderBlock height={52} />
        </LoadingPlaceholder>
      }
    >
      {(invite) => (
        <InviteDetails
          invite={invite}
          isAccepting={isAccepting}
          error={acceptance.error}
          onAccept={() =>
            acceptance.mutate(undefined, { onSuccess: () => navigation.dispatch(RESET_ACTION) })
          }
        />
      )}
    </QueryView>
  );
}
