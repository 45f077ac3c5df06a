import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { ModalSheet, type SheetProps } from '@/components/ui/ModalSheet';
import type { ClientForm } from '@/hooks/useClientForm';

import { ClientFields } from './ClientFields';

interface AddClientSheetProps extends SheetProps {
  title: string;
  form: ClientForm;
}

export function AddClientSheet({ form, ...sheetProps }: AddClientSheetProps): ReactElement {
  const { t } = useTranslation('client');
  return (
    <ModalSheet {...sheetProps}>
      <ClientFields form={form} />
      <ActionButton
        isWrite
        label={t('form.submit')}
        isLoading={form.mutation.isPending}
        onPress={form.submit}
      />
    </ModalSheet>
  );
}
