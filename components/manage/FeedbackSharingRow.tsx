import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackQuestionList } from '@/components/feedback/FeedbackQuestionList';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { ListItem } from '@/components/ui/ListItem';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { OptionCard } from '@/components/ui/OptionCard';
import { Section } from '@/components/ui/Section';
import { useOptimisticSettings } from '@/hooks/useListingSettings';
import { useSheet } from '@/hooks/useSheet';
import { useIsOperator } from '@/lib/stores/session';

import type { SettingsProps } from './settingsProps';

const SHARING_OPTIONS = [
  { name: 'manual', value: false, icon: EyeOff },
  { name: 'automatic', value: true, icon: Eye },
] as const;

/** Opens the fixed feedback questions and the default for sharing their answers with the seller. */
export function FeedbackSharingRow({ settings }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  const sheet = useSheet();
  const isOperator = useIsOperator();
  const [{ feedbackShare }, saveSettings] = useOptimisticSettings(settings);

  function selectSharing(value: boolean): void {
    sheet.close();
    if (value !== feedbackShare) saveSettings({ feedbackShare: value });
  }

  return (
    <>
      <ListItem
        icon={Star}
        label={t('feedback.label')}
        value={t(feedbackShare ? 'feedback.automatic.label' : 'feedback.manual.label')}
        onPress={sheet.open}
      />
      <ModalSheet {...sheet.props} title={t('feedback.label')}>
        <Column gap="sm">
          <AppText color="textSecondary">{t('feedback.description')}</AppText>
          <FeedbackQuestionList />
        </Column>
        <Section title={t('feedback.sharing')}>
          <Column role="radiogroup" aria-label={t('feedback.sharing')} gap="sm">
            {SHARING_OPTIONS.map(({ name, value, icon }) => (
              <OptionCard
                key={name}
                isWrite
                icon={icon}
                label={t(`feedback.${name}.label`)}
                description={t(`feedback.${name}.description`)}
                isSelected={value === feedbackShare}
                disabled={isOperator && value !== feedbackShare}
                onPress={() => selectSharing(value)}
              />
            ))}
          </Column>
        </Section>
      </ModalSheet>
    </>
  );
}
