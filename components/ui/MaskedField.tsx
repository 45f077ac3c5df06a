import type { ReactElement } from 'react';
import { formatWithMask, type Mask } from 'react-native-mask-input';

import { getPhoneMask } from '@/lib/format/phone';

import { TextField, type TextFieldProps } from './TextField';

interface MaskedFieldProps extends TextFieldProps {
  mask: Mask;
}

/** A `TextField` that formats as the user types. `onChangeText` receives the masked text. */
export function MaskedField({ mask, value, ...fieldProps }: MaskedFieldProps): ReactElement {
  function applyMask(text: string): string {
    return formatWithMask({ text, mask }).masked;
  }

  return (
    <TextField
      autoCorrect={false}
      {...fieldProps}
      value={applyMask(value)}
      formatText={applyMask}
    />
  );
}

export function PhoneField(fieldProps: TextFieldProps): ReactElement {
  return <MaskedField inputMode="tel" autoComplete="tel" mask={getPhoneMask} {...fieldProps} />;
}
