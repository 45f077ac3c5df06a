import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { CONTROL_HEIGHT, RADII, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';
import type { ToastType } from '@/lib/toast';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Flex';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard type="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard type="error" message={text1} />,
};

/** Displays the messages of `showToast` below the header. Taps pass through it. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.passThrough]}>
      <Toast config={TOAST_CONFIG} topOffset={insets.top + CONTROL_HEIGHT} swipeable={false} />
    </View>
  );
}

interface ToastCardProps {
  type: ToastType;
  message: string | undefined;
}

function ToastCard({ type, message }: ToastCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Row accessible role="alert" style={[styles.card, styles[type], styles.passThrough]}>
      <AppIcon icon={type === 'success' ? CircleCheck : CircleAlert} color={type} />
      <AppText variant="label">{message}</AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  passThrough: { pointerEvents: 'none' },
  success: { borderColor: colors.success, backgroundColor: colors.successTint },
  error: { borderColor: colors.error, backgroundColor: colors.errorTint },
  card: {
    alignSelf: 'stretch',
    marginHorizontal: SCREEN_MARGIN,
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,

    boxShadow: '0 8px 24px rgba(15, 15, 20, 0.2)',
  },
}));
