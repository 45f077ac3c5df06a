import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';

const MAX_REASON_LENGTH = 500;

interface ReasonFieldProps {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export function ReasonField(fieldProps: ReasonFieldProps): ReactElement {
  const { t } = useTranslation('showing');
  return (
    <TextField
      {...fieldProps}
      multiline
      label={t('reason.label')}
      hint={t('reason.hint')}
      characterLimit={MAX_REASON_LENGTH}
    />
  );
}
