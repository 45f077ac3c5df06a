import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { hasErrorCode } from '@/lib/api/errors';
import { goBack } from '@/lib/navigation';
import { useSessionUser } from '@/lib/stores/session';

const INVITE_FAILURES = [
  { code: 'token_used', icon: Check, tone: 'success' },
  { code: 'token_expired', icon: Clock, tone: 'warning' },
  { code: 'token_voided', icon: Link2Off, tone: 'neutral' },
  { code: 'not_found', icon: SearchX, tone: 'neutral' },
] as const;

type InviteFailure = (typeof INVITE_FAILURES)[number];

/** Returns undefined unless `error` means that the invite can never be accepted. */
export function findInviteFailure(error: Error | null): InviteFailure | undefined {
  return INVITE_FAILURES.find(({ code }) => hasErrorCode(error, code));
}

interface UnusableInviteProps {
  failure: InviteFailure;
}

export function UnusableInvite({ failure }: UnusableInviteProps): ReactElement {
  const { t } = useTranslation('portal');
  const user = useSessionUser();
  const { code, icon, tone } = failure;
  return (
    <EmptyPlaceholder
      icon={icon}
      tone={tone}
      title={t(`invite.failure.${code}.title`)}
      message={
        user && code === 'token_used'
          ? t('invite.usedWhileSignedIn', { email: user.email })
          : t(`invite.failure.${code}.message`)
      }
      action={{ label: t(user ? 'invite.continue' : 'invite.signIn'), onPress: goBack }}
    />
  );
}
