import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { AppIcon } from './AppIcon';

/** The chevron at the end of a row that opens a screen or a sheet. */
export function DisclosureIcon(): ReactElement {
  return <AppIcon icon={ChevronRight} size={18} color="textTertiary" />;
}
