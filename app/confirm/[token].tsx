import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmationContent } from '@/components/confirm/ConfirmationContent';
import { ConfirmationHeader } from '@/components/confirm/ConfirmationHeader';
import { ConfirmationOutcome } from '@/components/confirm/ConfirmationOutcome';
import { ConfirmationQuestion } from '@/components/confirm/ConfirmationQuestion';
import { PublicQueryProvider } from '@/components/shell/PublicQueryProvider';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { RADII, SPACING } from '@/constants/theme';
import { useConfirmationLinkQuery } from '@/hooks/useConfirmationLink';
import { isNotFound } from '@/lib/api/errors';

/** An owner's or occupant's link. The token is its only credential. */
export default function OccupantConfirmScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return (
    <PublicQueryProvider key={token}>
      <ConfirmationLinkView token={token} />
    </PublicQueryProvider>
  );
}

function ConfirmationLinkView({ token }: { token: string }): ReactElement {
  const query = useConfirmationLinkQuery(token);
  return (
    <Screen background="surface" header={<ConfirmationHeader />}>
      {isNotFound(query.error) ? (
        <ConfirmationContent onRefresh={query.refetch}>
          <ConfirmationOutcome state="unknown" />
        </ConfirmationContent>
      ) : (
        <QueryView query={query} loading={<QuestionPlaceholder />}>
          {({ state, decision, showing }) => (
            <ConfirmationContent
              listingAgentPhone={showing?.listingAgentPhone}
              onRefresh={query.refetch}
            >
              {state === 'pending' ? (
                showing && <ConfirmationQuestion token={token} showing={showing} />
              ) : (
                <ConfirmationOutcome state={state} decision={decision} showing={showing} />
              )}
            </ConfirmationContent>
          )}
        </QueryView>
      )}
    </Screen>
  );
}

function QuestionPlaceholder(): ReactElement {
  return (
    <LoadingPlaceholder style={styles.placeholder}>
      <PlaceholderBlock height={190} radius={RADII.card} />
      <PlaceholderBlock height={24} />
      <PlaceholderBlock width="45%" height={24} />
      <PlaceholderBlock height={168} radius={RADII.card} />
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingHorizontal: SPACING.xxl },
});
