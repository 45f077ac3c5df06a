import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Square from 'lucide-react-native/icons/square';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ModalSheet, type SheetProps } from '@/components/ui/ModalSheet';
import { Notice } from '@/components/ui/Notice';
import { OptionCard } from '@/components/ui/OptionCard';
import { formatPhone } from '@/lib/format/phone';
import { dialPhone } from '@/lib/links';

interface CallbackFormProps {
  /** The person whose yes is recorded. */
  name: string;
  /** Their number on file, in E.164. Without one, no yes can be recorded. */
  phone: string | undefined;
  /** The address and time that they say yes to. */
  summary: string;
  isLoading: boolean;
  /** The sheet stays open, so that the caller can close it once the yes is recorded. */
  onConfirm: () => void;
}

/** Has an operator call the number on file before recording a yes: a caller can be an impostor. */
export function CallbackSheet({
  isOpen,
  onClose,
  ...formProps
}: SheetProps & CallbackFormProps): ReactElement {
  const { t } = useTranslation('showing');
  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title={t('callback.title')}>
      <CallbackForm {...formProps} />
    </ModalSheet>
  );
}

function CallbackForm({
  name,
  phone,
  summary,
  isLoading,
  onConfirm,
}: CallbackFormProps): ReactElement {
  const { t } = useTranslation('showing');
  const [isVerified, setIsVerified] = useState(false);

  if (!phone) {
    return <Notice tone="warning" icon={PhoneOff} message={t('callback.noPhone', { name })} />;
  }
  return (
    <>
      <AppText color="textSecondary">{t('callback.message', { name })}</AppText>
      <Card variant="sunken" gap="md">
        <AppText variant="bodyStrong">{summary}</AppText>
        <ActionButton
          variant="outlined"
          icon={Phone}
          label={t('callback.call', { phone: formatPhone(phone) })}
          onPress={() => dialPhone(phone)}
        />
      </Card>
      <OptionCard
        role="checkbox"
        icon={isVerified ? ShieldCheck : Square}
        label={t('callback.verified')}
        isSelected={isVerified}
        onPress={() => setIsVerified(!isVerified)}
      />
      <ActionButton
        isWrite
        label={t('callback.confirm')}
        disabled={!isVerified}
        isLoading={isLoading}
        onPress={onConfirm}
      />
    </>
  );
}
