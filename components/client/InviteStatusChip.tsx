import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';
import type { Tone } from '@/constants/theme';
import type { InviteStatus } from '@/lib/api/schema';

const APPEARANCES: Record<InviteStatus, { tone: Tone; icon: LucideIcon }> = {
  sent: { tone: 'info', icon: Mail },
  accepted: { tone: 'success', icon: Check },
  expired: { tone: 'warning', icon: Clock },
  revoked: { tone: 'neutral', icon: Ban },
};

interface InviteStatusChipProps {
  status: InviteStatus;
}

export function InviteStatusChip({ status }: InviteStatusChipProps): ReactElement {
  const { t } = useTranslation('client');
  return <StatusChip label={t(`status.${status}`)} {...APPEARANCES[status]} />;
}
