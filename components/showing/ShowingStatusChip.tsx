import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';
import type { Tone } from '@/constants/theme';
import type { ShowingStatus } from '@/lib/api/schema';

const APPEARANCES: Record<ShowingStatus | 'noShow', { tone: Tone; icon: LucideIcon }> = {
  requested: { tone: 'warning', icon: Clock },
  confirmed: { tone: 'success', icon: Check },
  declined: { tone: 'error', icon: X },
  cancelled: { tone: 'neutral', icon: Ban },
  completed: { tone: 'info', icon: CheckCheck },
  noShow: { tone: 'neutral', icon: UserX },
};

interface ShowingStatusChipProps {
  status: ShowingStatus;
  isNoShow?: boolean;
}

export function ShowingStatusChip({ status, isNoShow }: ShowingStatusChipProps): ReactElement {
  const { t } = useTranslation('showing');
  const state = isNoShow ? 'noShow' : status;
  return <StatusChip label={t(`status.${state}`)} {...APPEARANCES[state]} />;
}
