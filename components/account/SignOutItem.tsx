import LogOut from 'lucide-react-native/icons/log-out';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListItem } from '@/components/ui/ListItem';
import { Notice } from '@/components/ui/Notice';
import { useSheet } from '@/hooks/useSheet';
import { useIsOffline } from '@/lib/stores/connectivity';
import { endSession, useSessionUser } from '@/lib/stores/session';

/** Works offline, so that a phone can always be cleared before it changes hands. */
export function SignOutItem(): ReactElement {
  const { t } = useTranslation('auth');
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const isClient = useSessionUser()?.role === 'client';
  return (
    <>
      <ListItem isDestructive icon={LogOut} label={t('signOut.action')} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.props}
        isDestructive
        isWrite={false}
        title={t('signOut.title')}
        message={t(isClient ? 'signOut.clientMessage' : 'signOut.message')}
        confirmLabel={t('signOut.action')}
        onConfirm={endSession}
      >
        {isOffline && <Notice tone="warning" icon={WifiOff} message={t('signOut.offline')} />}
      </ConfirmSheet>
    </>
  );
}
