import type { ReactElement } from 'react';

import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { CONTROL_HEIGHT } from '@/constants/theme';
import { useProfileQuery } from '@/hooks/useProfile';
import type { User } from '@/lib/api/schema';
import { ActionBar } from '@/components/ui/ActionBar';
import { ActionButton } from '@/components/ui/ActionButton';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { ApiMutation } from '@/hooks/useApiMutation';

interface ProfileFormScreenProps {
  title: string;
  submitLabel: string;
  hasChanges: boolean;
  mutation: Pick<ApiMutation<unknown>, 'isPending' | 'isSuccess' | 'formError'>;
  onSubmit: () => void;
  /** Renders the fields. */
  children: (user: User) => ReactElement;
}

/** A screen that edits the signed-in user's account, and closes once `mutation` has succeeded. */
export function ProfileFormScreen({
  title,
  submitLabel,
  hasChanges,
  mutation,
  onSubmit,
  children,
}: ProfileFormScreenProps): ReactElement {
  const query = useProfileQuery();
  const footer = query.data && (
    <ActionBar notice={<ErrorNotice error={mutation.formError} onRetry={onSubmit} />}>
      <ActionButton
        isWrite
        label={submitLabel}
        disabled={!hasChanges}
        isLoading={mutation.isPending}
        onPress={onSubmit}
      />
    </ActionBar>
  );
  const placeholder = (
    <LoadingPlaceholder repeatCount={2}>
      <PlaceholderBlock width="30%" />
      <PlaceholderBlock height={CONTROL_HEIGHT} />
    </LoadingPlaceholder>
  );
  return (
    <Screen background="surface" header={<StackHeader title={title} />} footer={footer}>
      <QueryView query={query} loading={placeholder}>
        {(user) => <ScrollContent gap="xl">{children(user)}</ScrollContent>}
      </QueryView>
      <DiscardGuard hasChanges={hasChanges} isSaved={mutation.isSuccess} />
    </Screen>
  );
}
