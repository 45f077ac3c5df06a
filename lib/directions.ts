import { Platform } from 'react-native';

import { formatFullAddress, type PostalAddress } from '@/lib/format/address';
import { openExternalUrl } from '@/lib/links';

/** Opens the phone's maps app. It gets the address, because coordinates can be a ZIP centroid. */
export function openDirections(destination: PostalAddress): void {
  const address = encodeURIComponent(formatFullAddress(destination));
  openExternalUrl(
    Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${address}` : `geo:0,0?q=${address}`,
  );
}
