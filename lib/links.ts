import { Linking } from 'react-native';

import { formatPhone } from '@/lib/format/phone';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';

/** Opens `url` in another app, and shows `failureMessage` if the phone has no app for it. */
export function openExternalUrl(
  url: string,
  failureMessage: string = i18n.t('errors:cannotOpenLink'),
): void {
  Linking.openURL(url).catch(() => showToast('error', failureMessage));
}

export function dialPhone(phone: string): void {
  openExternalUrl(`tel:${phone}`, i18n.t('errors:cannotDial', { phone: formatPhone(phone) }));
}
