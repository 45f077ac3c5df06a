import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ProfileChanges, ProfileFields } from '@/components/profile/ProfileFields';
import { ProfileFormScreen } from '@/components/profile/ProfileFormScreen';
import { useUpdateProfileMutation } from '@/hooks/useProfile';
import { omitEditedFields } from '@/lib/api/errors';

export default function ProfileDetailsScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const [changes, setChanges] = useState<ProfileChanges>({});
  const mutation = useUpdateProfileMutation({
    successMessage: t('edit.saved'),
    reporting: 'inline',
  });
  return (
    <ProfileFormScreen
      title={t('edit.title')}
      submitLabel={t('common:save')}
      hasChanges={Object.values(changes).some((text) => text !== undefined)}
      mutation={mutation}
      onSubmit={() => mutation.mutate(changes)}
    >
      {(user) => (
        <ProfileFields
          user={user}
          changes={changes}
          fieldErrors={omitEditedFields(mutation.fieldErrors, mutation.variables, changes)}
          onChange={setChanges}
        />
      )}
    </ProfileFormScreen>
  );
}
