import { router } from 'expo-router';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListItem } from '@/components/ui/ListItem';
import { useRemoveManagerMutation } from '@/hooks/useManagers';
import { useSheet } from '@/hooks/useSheet';
import type { ListingManager } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';
import { useSessionUser } from '@/lib/stores/session';

interface ManagerRowProps {
  mlsNumber: string;
  manager: ListingManager;
}

export function ManagerRow({ mlsNumber, manager }: ManagerRowProps): ReactElement {
  const { t } = useTranslation(['manage', 'common']);
  const { id, name, officeName } = manager.agent;
  const sheet = useSheet();
  const isCurrentUser = useSessionUser()?.id === id;
  const mutation = useRemoveManagerMutation(mlsNumber, id);

  function handleRemoved(): void {
    sheet.close();
    // Every Manage screen below this one is now forbidden.
    if (isCurrentUser) router.dismissTo('/listings');
  }

  return (
    <>
      <ListItem
        label={name}
        description={joinDetails(t(`managers.${manager.role}`), officeName)}
        leading={<Avatar name={name} />}
        trailing={
          manager.canRemove && (
            <IconButton
              isWrite
              icon={UserMinus}
              color="error"
              label={t('managers.remove', { name })}
              onPress={sheet.open}
            />
          )
        }
      />
      <ConfirmSheet
        {...sheet.props}
        isDestructive
        title={isCurrentUser ? t('managers.leaveTitle') : t('managers.removeTitle', { name })}
        message={t(isCurrentUser ? 'managers.leaveMessage' : 'managers.removeMessage')}
        confirmLabel={t('common:remove')}
        isLoading={mutation.isPending}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: handleRemoved })}
      />
    </>
  );
}
