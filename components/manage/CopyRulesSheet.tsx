import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Grid } from '@/components/ui/Grid';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { FactTile } from '@/components/ui/ValueTiles';
import { useCopySettingsMutation, useListingSettingsQuery } from '@/hooks/useListingSettings';
import type { ListingSummary } from '@/lib/api/schema';
import { formatShowingHours } from '@/lib/listing/hours';
import { formatLimit, LIMIT_NAMES } from '@/lib/manage/limits';
import { openManageScreen } from '@/lib/manage/routes';
import { goBack } from '@/lib/navigation';

import type { SettingsProps } from './settingsProps';

interface CopyRulesSheetProps {
  /** The listing that receives the rules. */
  mlsNumber: string;
  source: ListingSummary;
  onClose: () => void;
}

export function CopyRulesSheet({ mlsNumber, source, onClose }: CopyRulesSheetProps): ReactElement {
  const { t } = useTranslation('manage');
  const sourceQuery = useListingSettingsQuery(source.mlsNumber);
  const mutation = useCopySettingsMutation(mlsNumber);
  const missingContactMessage = mutation.fieldErrors.approvalMode;
  const placeholder = (
    <LoadingPlaceholder repeatCount={3} isFlush>
      <PlaceholderBlock height={56} />
    </LoadingPlaceholder>
  );

  function addContact(): void {
    mutation.reset();
    openManageScreen(mlsNumber, 'occupant-approval');
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('copy.confirmTitle')}
      message={t('copy.confirmMessage', { address: source.address })}
      confirmLabel={t('copy.confirm')}
      isLoading={mutation.isPending}
      onConfirm={() =>
        mutation.mutate({ sourceMlsNumber: source.mlsNumber }, { onSuccess: goBack })
      }
    >
      <QueryView query={sourceQuery} loading={placeholder}>
        {(settings) => <RuleTiles settings={settings} />}
      </QueryView>
      {missingContactMessage ? (
        <Notice
          tone="error"
          message={missingContactMessage}
          action={{ label: t('copy.addContact'), isWrite: true, onPress: addContact }}
        />
      ) : (
        <ErrorNotice error={mutation.error} />
      )}
    </ConfirmSheet>
  );
}

function RuleTiles({ settings }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  return (
    <Grid columnCount={2}>
      <FactTile label={t('approval.label')} value={t(`approval.${settings.approvalMode}.label`)} />
      <FactTile label={t('hours.label')} value={formatShowingHours(settings)} />
      {LIMIT_NAMES.map((name) => (
        <FactTile key={name} label={t(`${name}.label`)} value={formatLimit(name, settings[name])} />
      ))}
    </Grid>
  );
}
