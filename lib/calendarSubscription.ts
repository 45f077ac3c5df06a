import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n';
import { openExternalUrl } from '@/lib/links';

/** Opens the prompt that subscribes the phone's calendar to the iCalendar feed at `feedUrl`. */
export function openCalendarSubscription(feedUrl: string): void {
  const webcalUrl = feedUrl.replace(/^https?:/, 'webcal:');
  // Android's calendar app does not handle `webcal:`. It subscribes only through its website.
  const subscriptionUrl =
    Platform.OS === 'android'
      ? `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcalUrl)}`
      : webcalUrl;
  openExternalUrl(subscriptionUrl, i18n.t('profile:calendar.cannotSubscribe'));
}
