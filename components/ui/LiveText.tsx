import { type ComponentProps, type ReactElement, useState } from 'react';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface LiveTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/** Text that a screen reader speaks when it changes. `Text` ignores `aria-live` on a phone. */
export function LiveText({ children, ...textProps }: LiveTextProps): ReactElement {
  const [initialText] = useState(children);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && children !== initialText) setHasChanged(true);
  useAnnouncement(hasChanged && children);
  return <AppText {...textProps}>{children}</AppText>;
}
