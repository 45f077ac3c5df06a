import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListItem } from '@/components/ui/ListItem';
import { useSignOutMutation } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useSessionUser } from '@/lib/stores/session';

export function SignOutItem(): ReactElement {
  const { t } = useTranslation('auth');
  const sheet = useSheet();
  const signOut = useSignOutMutation();
  const isClient = useSessionUser()?.role === 'client';
  return (
    <>
      <ListItem
        isWrite
        isDestructive
        icon={LogOut}
        label={t('signOut.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        isDestructive
        title={t('signOut.title')}
        message={t(isClient ? 'signOut.clientMessage' : 'signOut.message')}
        confirmLabel={t('signOut.action')}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
      />
    </>
  );
}
