import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/lib/format/number';
import { countCharacters } from '@/lib/format/text';

import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { useAnnouncement } from './useAnnouncement';

export interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** Shows a counter. Longer text is flagged and kept, so that pasting loses nothing. */
  characterLimit?: number;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  characterLimit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const characterCount = countCharacters(inputProps.value);
  const isOverLimit = characterLimit !== undefined && characterCount > characterLimit;
  const message = error || hint;
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap="sm">
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <InputBox
        aria-label={label}
        accessibilityHint={message}
        isInvalid={Boolean(error) || isOverLimit}
        {...inputProps}
      />
      {(Boolean(message) || characterLimit !== undefined) && (
        <Row align="flex-start">
          <Column fill>
            <AppText
              role={error ? 'alert' : undefined}
              variant="detail"
              color={error ? 'error' : 'textTertiary'}
            >
              {message}
            </AppText>
          </Column>
          {characterLimit !== undefined && (
            <AppText variant="detail" color={isOverLimit ? 'error' : 'textTertiary'}>
              {`${formatNumber(characterCount)} / ${formatNumber(characterLimit)}`}
            </AppText>
          )}
        </Row>
      )}
    </Column>
  );
}

export function EmailField(fieldProps: TextFieldProps): ReactElement {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function PasswordField(fieldProps: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          iconSize={20}
          color="textTertiary"
          label={t(isRevealed ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
