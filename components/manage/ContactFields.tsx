import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ChoiceGrid } from '@/components/ui/ChoiceTile';
import { Column } from '@/components/ui/Flex';
import { FullBleed } from '@/components/ui/FullBleed';
import { ListSection } from '@/components/ui/ListSection';
import { PhoneField } from '@/components/ui/MaskedField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { EmailField, TextField } from '@/components/ui/TextField';
import type { ContactKind, FieldErrors, ListingContactInput } from '@/lib/api/schema';

import { RowError } from './RowError';

const CONTACT_KINDS: ContactKind[] = ['owner', 'occupant'];

interface ContactFieldsProps {
  values: Required<ListingContactInput>;
  errors: FieldErrors;
  onChange: (changes: Partial<ListingContactInput>) => void;
  /** Rows below the channels. */
  children?: ReactNode;
}

/** Autofill is off throughout, because it would offer the agent's own details. */
export function ContactFields({
  values,
  errors,
  onChange,
  children,
}: ContactFieldsProps): ReactElement {
  const { t } = useTranslation('manage');
  return (
    <>
      <Column gap="sm">
        <AppText variant="label">{t('contacts.kind')}</AppText>
        <ChoiceGrid
          label={t('contacts.kind')}
          options={CONTACT_KINDS.map((value) => ({ value, label: t(`contacts.${value}`) }))}
          value={values.kind}
          onChange={(kind) => onChange({ kind })}
        />
      </Column>
      <TextField
        label={t('contacts.name')}
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
        value={values.name}
        onChangeText={(name) => onChange({ name })}
        error={errors.name}
      />
      <PhoneField
        label={t('contacts.phone')}
        autoComplete="off"
        value={values.phone}
        onChangeText={(phone) => onChange({ phone })}
        error={errors.phone}
      />
      <EmailField
        label={t('contacts.email')}
        autoComplete="off"
        value={values.email}
        onChangeText={(email) => onChange({ email })}
        error={errors.email}
      />
      <FullBleed>
        <ListSection title={t('contacts.channels')}>
          <SwitchRow
            icon={MessageSquare}
            label={t('contacts.notifySms')}
            value={values.notifySms}
            onChange={(notifySms) => onChange({ notifySms })}
          />
          <SwitchRow
            icon={Mail}
            label={t('contacts.notifyEmail')}
            value={values.notifyEmail}
            onChange={(notifyEmail) => onChange({ notifyEmail })}
          />
          <RowError message={errors.notifySms} />
          {children}
        </ListSection>
      </FullBleed>
    </>
  );
}
