import { type ComponentProps, type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import type { ApiMutation } from '@/hooks/useApiMutation';
import type { DecisionVariables } from '@/hooks/useShowingActions';
import type { Showing } from '@/lib/api/schema';
import { summarizeShowing } from '@/lib/showing/text';
import { useActingAgent } from '@/lib/stores/session';

import { CallbackSheet } from './CallbackSheet';

type Subject = Pick<Showing, 'listing' | 'start' | 'end'>;

interface ApprovalButtonProps extends Pick<
  ComponentProps<typeof ActionButton>,
  'label' | 'aria-label' | 'isCompact'
> {
  /** The listing and the displayed time that the agent says yes to. */
  subject: Subject;
  mutation: ApiMutation<Showing, DecisionVariables>;
}

/** Records the agent's yes: in one tap for the agent, and after a call back for an operator. */
export function ApprovalButton({
  subject,
  mutation,
  ...buttonProps
}: ApprovalButtonProps): ReactElement {
  const actingAgent = useActingAgent();
  // A snapshot, so that a reschedule during the call is not approved unseen.
  const [callbackSubject, setCallbackSubject] = useState<Subject>();

  function closeCallback(): void {
    setCallbackSubject(undefined);
  }

  function submitApproval({ start }: Subject): void {
    mutation.mutate({ expectedStart: start }, { onSuccess: closeCallback });
  }

  return (
    <>
      <ActionButton
        {...buttonProps}
        isWrite
        isLoading={mutation.isPending}
        onPress={() => (actingAgent ? setCallbackSubject(subject) : submitApproval(subject))}
      />
      {actingAgent && callbackSubject && (
        <CallbackSheet
          isOpen
          onClose={closeCallback}
          name={actingAgent.name}
          phone={actingAgent.phone}
          summary={summarizeShowing(callbackSubject)}
          isLoading={mutation.isPending}
          onConfirm={() => submitApproval(callbackSubject)}
        />
      )}
    </>
  );
}
