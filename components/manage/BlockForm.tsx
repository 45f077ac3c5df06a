import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateBlockMutation, usePreviewBlockMutation } from '@/hooks/useBlocks';
import { useFormDraft } from '@/hooks/useFormDraft';
import { getFieldErrors } from '@/lib/api/errors';
import { getCurrentError } from '@/lib/api/formErrors';
import type { BlockedTimeInput, Showing } from '@/lib/api/schema';
import { playErrorHaptic } from '@/lib/haptics';
import { createBlockDraft, toBlockInput } from '@/lib/manage/blockDraft';

import { BlockFields } from './BlockFields';
import { FormBody } from './FormBody';
import { OverlapSheet } from './OverlapSheet';
import type { SettingsProps } from './settingsProps';

/** Saves a block at once if it overlaps no showing, and otherwise asks which ones to cancel. */
export function BlockForm({ settings: { mlsNumber, timeZone } }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  const { draft, updateDraft, hasChanges } = useFormDraft(createBlockDraft(timeZone));
  const [overlap, setOverlap] = useState<{ block: BlockedTimeInput; showings: Showing[] }>();
  const previewMutation = usePreviewBlockMutation(mlsNumber);
  const createMutation = useCreateBlockMutation(mlsNumber);
  const currentMutation = previewMutation.isSuccess ? createMutation : previewMutation;
  const block = toBlockInput(draft, timeZone);
  const error = getCurrentError(currentMutation, block);

  function submitBlock(): void {
    createMutation.reset();
    previewMutation.mutate(block, {
      onSuccess: ({ items: showings }) => {
        if (showings.length > 0) setOverlap({ block, showings });
        else createMutation.mutate(block);
      },
      onError: playErrorHaptic,
    });
  }

  return (
    <FormBody
      submitLabel={t('blocks.submit')}
      onSubmit={submitBlock}
      isPending={currentMutation.isPending}
      error={error}
      hasChanges={hasChanges}
      isSaved={createMutation.isSuccess}
    >
      <BlockFields
        draft={draft}
        timeZone={timeZone}
        errors={getFieldErrors(error)}
        onChange={updateDraft}
      />
      {overlap && (
        <OverlapSheet
          {...overlap}
          mutation={createMutation}
          onClose={() => setOverlap(undefined)}
        />
      )}
    </FormBody>
  );
}
