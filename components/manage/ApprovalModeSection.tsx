import type { LucideIcon } from 'lucide-react-native';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { OptionCard } from '@/components/ui/OptionCard';
import { useContactsQuery } from '@/hooks/useContacts';
import { useOptimisticSettings } from '@/hooks/useListingSettings';
import type { ApprovalMode } from '@/lib/api/schema';
import { openManageScreen } from '@/lib/manage/routes';
import { useIsOperator } from '@/lib/stores/session';

import type { SettingsProps } from './settingsProps';

const MODES: { mode: ApprovalMode; icon: LucideIcon }[] = [
  { mode: 'auto', icon: Zap },
  { mode: 'agent', icon: UserCheck },
  { mode: 'agentOccupant', icon: Users },
];

export function ApprovalModeSection({ settings }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  const isOperator = useIsOperator();
  const [{ mlsNumber, approvalMode }, saveSettings] = useOptimisticSettings(settings);
  const contacts = useContactsQuery(mlsNumber).data?.items;
  const needsConfirmingContact = contacts?.every((contact) => !contact.mustConfirm);

  function selectMode(mode: ApprovalMode): void {
    if (mode === approvalMode) return;
    if (mode === 'agentOccupant' && needsConfirmingContact) {
      openManageScreen(mlsNumber, 'occupant-approval');
    } else {
      saveSettings({ approvalMode: mode });
    }
  }

  return (
    <Column gap="sm">
      <AppText role="heading" variant="overline" color="textTertiary">
        {t('sections.approval')}
      </AppText>
      <Column role="radiogroup" aria-label={t('sections.approval')} gap="sm">
        {MODES.map(({ mode, icon }) => (
          <OptionCard
            key={mode}
            isWrite
            icon={icon}
            label={t(`approval.${mode}.label`)}
            description={t(`approval.${mode}.description`)}
            isSelected={mode === approvalMode}
            disabled={isOperator && mode !== approvalMode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </Column>
    </Column>
  );
}
