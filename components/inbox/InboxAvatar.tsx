import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Headset from 'lucide-react-native/icons/headset';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Star from 'lucide-react-native/icons/star';
import Timer from 'lucide-react-native/icons/timer';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Avatar, IconAvatar } from '@/components/ui/Avatar';
import type { Tone } from '@/constants/theme';
import type { InboxEntry, NoticeKind } from '@/lib/api/schema';

// The brand tone is excluded, because its tint is the background of an unread row.
const ICONS_BY_KIND: Record<
  Exclude<NoticeKind, 'message'>,
  { icon: LucideIcon; tone: Exclude<Tone, 'brand'> }
> = {
  requested: { icon: Clock, tone: 'warning' },
  confirmed: { icon: Check, tone: 'success' },
  declined: { icon: X, tone: 'error' },
  rescheduled: { icon: CalendarClock, tone: 'warning' },
  cancelled: { icon: X, tone: 'error' },
  expired: { icon: Hourglass, tone: 'neutral' },
  answerReminder: { icon: BellRing, tone: 'warning' },
  startReminder: { icon: BellRing, tone: 'info' },
  late: { icon: Timer, tone: 'warning' },
  finished: { icon: DoorClosed, tone: 'success' },
  noShow: { icon: UserX, tone: 'neutral' },
  proposed: { icon: CalendarClock, tone: 'warning' },
  proposalDeclined: { icon: CalendarX, tone: 'neutral' },
  feedbackRequested: { icon: Star, tone: 'warning' },
  feedbackReceived: { icon: Star, tone: 'info' },
  listingPending: { icon: House, tone: 'warning' },
  listingUpdate: { icon: Megaphone, tone: 'info' },
  contactUnreachable: { icon: PhoneOff, tone: 'error' },
  operatorAction: { icon: Headset, tone: 'info' },
};

interface InboxAvatarProps {
  entry: InboxEntry;
}

export function InboxAvatar({ entry: { kind, title } }: InboxAvatarProps): ReactElement {
  if (kind === 'message') return <Avatar name={title} />;
  // A newer server can send a kind that this version of the app does not know.
  return <IconAvatar {...(ICONS_BY_KIND[kind] ?? ICONS_BY_KIND.startReminder)} />;
}
