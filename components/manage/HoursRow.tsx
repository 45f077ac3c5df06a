import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FieldError } from '@/components/ui/FieldError';
import { Column, Row } from '@/components/ui/Flex';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Stepper } from '@/components/ui/Stepper';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useUpdateSettingsMutation } from '@/hooks/useListingSettings';
import { useSheet } from '@/hooks/useSheet';
import { getFieldErrors } from '@/lib/api/errors';
import { getCurrentError } from '@/lib/api/formErrors';
import { formatHour } from '@/lib/format/time';
import { formatZoneName } from '@/lib/format/zone';
import { formatShowingHours } from '@/lib/listing/hours';

import { SettingRow } from './SettingRow';
import type { SettingsProps } from './settingsProps';

const HOUR_FIELDS = [
  { name: 'openHour', min: 0, max: 23 },
  { name: 'closeHour', min: 1, max: 24 },
] as const;

export function HoursRow({ settings }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  const sheet = useSheet();
  return (
    <>
      <SettingRow
        icon={Clock}
        label={t('hours.label')}
        value={formatShowingHours(settings)}
        onPress={sheet.open}
      />
      <ModalSheet {...sheet.props} title={t('hours.label')}>
        <HoursForm settings={settings} onSaved={sheet.close} />
      </ModalSheet>
    </>
  );
}

interface HoursFormProps extends SettingsProps {
  onSaved: () => void;
}

function HoursForm({ settings, onSaved }: HoursFormProps): ReactElement {
  const { t } = useTranslation(['manage', 'common']);
  const { mlsNumber, openHour, closeHour, timeZone } = settings;
  const { draft, updateDraft } = useFormDraft({ openHour, closeHour });
  const mutation = useUpdateSettingsMutation(mlsNumber, 'inline');
  const fieldErrors = getFieldErrors(getCurrentError(mutation, draft));

  function saveHours(): void {
    mutation.mutate(draft, { onSuccess: onSaved });
  }

  return (
    <>
      <AppText color="textSecondary">
        {t('hours.description', { zone: formatZoneName(timeZone) })}
      </AppText>
      {HOUR_FIELDS.map(({ name, min, max }) => (
        <Column key={name} gap="xs">
          <Row wrap justify="space-between">
            <AppText variant="bodyStrong">{t(`hours.${name}`)}</AppText>
            <Stepper
              label={t(`hours.${name}`)}
              value={draft[name]}
              min={min}
              max={max}
              formatValue={formatHour}
              onChange={(hour) => updateDraft({ [name]: hour })}
            />
          </Row>
          <FieldError message={fieldErrors[name]} />
        </Column>
      ))}
      <ErrorNotice error={mutation.formError} onRetry={saveHours} />
      <ActionButton
        isWrite
        label={t('common:save')}
        isLoading={mutation.isPending}
        onPress={saveHours}
      />
    </>
  );
}
