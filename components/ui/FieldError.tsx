import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  /** Nothing is rendered without a message. */
  message: string | undefined;
  style?: StyleProp<TextStyle>;
}

/** The error below a control that is not a `TextField`. */
export function FieldError({ message, style }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="detail" color="error" style={style}>
      {message}
    </AppText>
  );
}
