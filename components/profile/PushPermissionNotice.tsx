import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import {
  useNotificationPermission,
  useNotificationPrompt,
} from '@/hooks/useNotificationPermission';
import { useAdapters } from '@/lib/adapters/context';
import { createThemedStyles } from '@/lib/theme';

/** Explains that the phone shows no notification although push is enabled, and offers the fix. */
export function PushPermissionNotice(): ReactElement | null {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { notifications } = useAdapters();
  const permission = useNotificationPermission();
  const promptForPermission = useNotificationPrompt();
  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t('notifications.openSettings'), onPress: () => void notifications.openSettings() }
      : { label: t('notifications.allow'), onPress: () => void promptForPermission() };
  return (
    <View style={styles.row}>
      <Notice
        tone="warning"
        icon={BellOff}
        message={t(`notifications.${permission}`)}
        action={action}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // With the notice's own padding, its icon aligns with those of the rows around it.
  row: {
    paddingHorizontal: SCREEN_MARGIN - SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.warningTint,
  },
}));
