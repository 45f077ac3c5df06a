import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { PasswordField } from '@/components/ui/TextField';
import { useSetPasswordMutation } from '@/hooks/useProfile';
import { omitEditedFields } from '@/lib/api/errors';
import { useSessionUser } from '@/lib/stores/session';

import { ProfileFormScreen } from './ProfileFormScreen';

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const hasPassword = useSessionUser()?.hasPassword;
  const [currentPassword, setCurrentPassword] = useState('');
  const [password, setPassword] = useState('');
  const mutation = useSetPasswordMutation();
  const input = { password, currentPassword };
  const fieldErrors = omitEditedFields(mutation.fieldErrors, mutation.variables, input);

  return (
    <ProfileFormScreen
      title={t(hasPassword ? 'password.change' : 'password.set')}
      submitLabel={t('password.save')}
      hasChanges={password !== ''}
      mutation={mutation}
      onSubmit={() => mutation.mutate(input)}
    >
      {({ requiresCurrentPassword }) => (
        <>
          {requiresCurrentPassword && (
            <PasswordField
              label={t('password.current')}
              hint={t('password.currentHint')}
              value={currentPassword}
              error={fieldErrors.currentPassword}
              onChangeText={setCurrentPassword}
            />
          )}
          <PasswordField
            autoComplete="new-password"
            label={t('password.new')}
            hint={t('password.newHint')}
            value={password}
            error={fieldErrors.password}
            onChangeText={setPassword}
          />
          <Notice icon={MonitorSmartphone} message={t('password.otherDevices')} />
        </>
      )}
    </ProfileFormScreen>
  );
}
