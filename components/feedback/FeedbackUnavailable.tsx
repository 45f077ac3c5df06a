import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import type { Showing } from '@/lib/api/schema';
import { isShowingActive } from '@/lib/showing/state';

interface FeedbackUnavailableProps {
  showing: Showing;
  onOpenShowing: () => void;
}

/** Explains why a showing has neither a form nor feedback to read. */
export function FeedbackUnavailable({
  showing,
  onOpenShowing,
}: FeedbackUnavailableProps): ReactElement {
  const { t } = useTranslation('feedback');
  const reason = getReason(showing);
  return (
    <EmptyPlaceholder
      icon={Star}
      title={t(`unavailable.${reason}.title`)}
      message={t(`unavailable.${reason}.message`, { name: showing.showingAgent.name })}
      action={{ label: t('viewShowing'), onPress: onOpenShowing }}
    />
  );
}

function getReason(showing: Showing): 'upcoming' | 'awaited' | 'missed' {
  if (isShowingActive(showing)) return 'upcoming';
  return showing.status === 'completed' && !showing.isNoShow ? 'awaited' : 'missed';
}
