import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAvatar } from '@/components/ui/Avatar';
import { ListItem } from '@/components/ui/ListItem';
import type { AuditEntry } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';
import { formatTime } from '@/lib/format/time';
import { getPhoneTimeZone } from '@/lib/format/zone';

/** By the part of an action before its dot. Any other action concerns an account. */
const ICONS_BY_SUBJECT: Record<string, LucideIcon> = {
  showing: CalendarDays,
  proposal: CalendarClock,
  block: CalendarOff,
  contact: Phone,
  message: MessageCircle,
  client: UsersRound,
  feedback: Star,
  tour: Route,
};

export type AuditViewer = 'operator' | 'agent';

interface AuditRowProps {
  entry: AuditEntry;
  viewer: AuditViewer;
}

export function AuditRow({ entry, viewer }: AuditRowProps): ReactElement {
  const { t } = useTranslation('operator');
  const { action, actorName, onBehalfOfName, entityId, address, at } = entry;
  const subject = action.slice(0, action.indexOf('.'));
  const attribution =
    viewer === 'agent'
      ? t('audit.by', { name: actorName })
      : onBehalfOfName && t('audit.for', { name: onBehalfOfName });
  const descriptionLines = [address, joinDetails(formatTime(at, getPhoneTimeZone()), attribution)];
  const canOpenShowing = viewer === 'agent' && (subject === 'showing' || subject === 'proposal');
  return (
    <ListItem
      leading={<IconAvatar icon={ICONS_BY_SUBJECT[subject] ?? KeyRound} size={40} />}
      label={t(`actions.${action}`)}
      description={descriptionLines.filter(Boolean).join('\n')}
      onPress={canOpenShowing ? () => router.navigate(`/showing/${entityId}`) : undefined}
    />
  );
}
