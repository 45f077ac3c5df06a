import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FullBleed } from '@/components/ui/FullBleed';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { MaskedField, PhoneField } from '@/components/ui/MaskedField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { FieldErrors, ProfileInput, User } from '@/lib/api/schema';
import { formatPhone } from '@/lib/format/phone';

/** Formats differ by state, such as `9531204`, `SL3123456`, `S.0123456` and `225-104 B`. */
const LICENSE_MASK = Array<RegExp>(40).fill(/[a-z\d ./-]/i);

type FieldName = 'name' | 'officeName' | 'phone' | 'licenseNo';

/** The fields whose text differs from the saved profile. */
export type ProfileChanges = Pick<ProfileInput, FieldName>;

interface ProfileFieldsProps {
  user: User;
  changes: ProfileChanges;
  fieldErrors: FieldErrors;
  onChange: (changes: ProfileChanges) => void;
}

export function ProfileFields({
  user,
  changes,
  fieldErrors,
  onChange,
}: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation('profile');

  function getFieldProps(name: FieldName, savedText = user[name] ?? ''): TextFieldProps {
    return {
      label: t(`edit.${name}`),
      value: changes[name] ?? savedText,
      error: fieldErrors[name],
      onChangeText: (text) =>
        onChange({ ...changes, [name]: text === savedText ? undefined : text }),
    };
  }

  return (
    <>
      <TextField {...getFieldProps('name')} autoComplete="name" autoCapitalize="words" />
      <TextField
        {...getFieldProps('officeName')}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <PhoneField
        {...getFieldProps('phone', formatPhone(user.phone ?? ''))}
        hint={t('edit.phoneHint')}
      />
      {user.canEditLicenseNo && (
        <MaskedField
          {...getFieldProps('licenseNo')}
          mask={LICENSE_MASK}
          hint={t('edit.licenseHint')}
          autoComplete="off"
          autoCapitalize="characters"
        />
      )}
      <FullBleed>
        <ListSection title={t('edit.fromRoster')} footnote={t('edit.rosterHint')}>
          <ListItem label={t('edit.email')} description={user.email} />
          {!user.canEditLicenseNo && (
            <ListItem label={t('edit.licenseNo')} description={user.licenseNo} />
          )}
        </ListSection>
      </FullBleed>
    </>
  );
}
