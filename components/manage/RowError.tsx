import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';

interface RowErrorProps {
  message: string | undefined;
}

/** A field error below a full-width row. */
export function RowError({ message }: RowErrorProps): ReactElement {
  return <FieldError message={message} style={styles.error} />;
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
