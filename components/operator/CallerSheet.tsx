import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgentContactCard } from '@/components/agent/AgentContactCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Notice } from '@/components/ui/Notice';
import { FactTile } from '@/components/ui/ValueTiles';
import type { Agent } from '@/lib/api/schema';
import { formatPhone } from '@/lib/format/phone';
import { startActing } from '@/lib/stores/session';

interface CallerSheetProps {
  agent: Agent;
  onClose: () => void;
}

/** What is on file for an agent, to compare with the caller's answers. */
export function CallerSheet({ agent, onClose }: CallerSheetProps): ReactElement {
  const { t } = useTranslation('operator');
  const { name, licenseNo, phone, email } = agent;
  const missingText = t('caller.missing');
  return (
    <ModalSheet isOpen onClose={onClose} title={t('caller.title')}>
      <Column gap="sm">
        <AgentContactCard variant="sunken" agent={agent} />
        <Grid>
          <FactTile label={t('caller.licenseNo')} value={licenseNo ?? missingText} />
          <FactTile label={t('caller.phone')} value={phone ? formatPhone(phone) : missingText} />
        </Grid>
        <FactTile label={t('caller.email')} value={email ?? missingText} />
      </Column>
      <Notice tone="info" icon={ShieldAlert} message={t('caller.advice')} />
      <ActionButton
        isWrite
        label={t('caller.start', { name })}
        onPress={() => startActing(agent)}
      />
    </ModalSheet>
  );
}
