import Link2Off from 'lucide-react-native/icons/link-2-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import {
  useCreateCalendarLinkMutation,
  useRevokeCalendarLinkMutation,
} from '@/hooks/useCalendarLink';
import { useSheet } from '@/hooks/useSheet';

/** The two ways to revoke the current link: replacing it, and turning it off. */
export function CalendarLinkRevocation(): ReactElement {
  const { t } = useTranslation('profile');
  const replaceSheet = useSheet();
  const revokeSheet = useSheet();
  const replaceMutation = useCreateCalendarLinkMutation(t('calendar.replace.done'));
  const revokeMutation = useRevokeCalendarLinkMutation();
  return (
    <ListSection footnote={t('calendar.footnote')}>
      <ListItem
        isWrite
        icon={RefreshCw}
        label={t('calendar.replace.label')}
        onPress={replaceSheet.open}
      />
      <ListItem
        isWrite
        isDestructive
        icon={Link2Off}
        label={t('calendar.revoke.label')}
        onPress={revokeSheet.open}
      />
      <ConfirmSheet
        {...replaceSheet.props}
        isDestructive
        title={t('calendar.replace.title')}
        message={t('calendar.replace.message')}
        confirmLabel={t('calendar.replace.confirm')}
        isLoading={replaceMutation.isPending}
        onConfirm={() => replaceMutation.mutate(undefined, { onSuccess: replaceSheet.close })}
      />
      <ConfirmSheet
        {...revokeSheet.props}
        isDestructive
        title={t('calendar.revoke.title')}
        message={t('calendar.revoke.message')}
        confirmLabel={t('calendar.revoke.confirm')}
        isLoading={revokeMutation.isPending}
        onConfirm={() => revokeMutation.mutate()}
      />
    </ListSection>
  );
}
