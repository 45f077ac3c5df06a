import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { StackHeader } from '@/components/ui/StackHeader';
import type { Showing } from '@/lib/api/schema';
import { dialPhone } from '@/lib/links';
import { getOtherAgent } from '@/lib/showing/state';

interface ThreadHeaderProps {
  showing: Showing | undefined;
}

export function ThreadHeader({ showing }: ThreadHeaderProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const agent = showing && getOtherAgent(showing);
  if (!agent) return <StackHeader title={t('thread.title')} />;

  const { name, officeName, phone } = agent;
  const callButton = phone ? (
    <IconButton
      icon={Phone}
      label={t('common:callNamed', { name })}
      onPress={() => dialPhone(phone)}
    />
  ) : null;
  return <StackHeader title={name} subtitle={officeName} trailing={callButton} />;
}
