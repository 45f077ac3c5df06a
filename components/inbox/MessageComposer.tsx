import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { InputBox } from '@/components/ui/InputBox';
import { MIN_TOUCH_TARGET, RADII } from '@/constants/theme';
import { MAX_MESSAGE_LENGTH } from '@/lib/api/limits';
import { formatNumber } from '@/lib/format/number';
import { countCharacters } from '@/lib/format/text';
import { setMessageDraft, useMessageDraftStore } from '@/lib/stores/messageDrafts';

const COUNTER_THRESHOLD = 1800;

interface MessageComposerProps {
  showingId: string;
  /** Messages are sent one at a time, so that they arrive in order. */
  isSending: boolean;
  onSend: (text: string) => void;
}

export function MessageComposer({
  showingId,
  isSending,
  onSend,
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation('inbox');
  const draft = useMessageDraftStore((state) => state.draftsByShowingId[showingId] ?? '');
  const text = draft.trim();
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;

  function submitDraft(): void {
    onSend(text);
    setMessageDraft(showingId, '');
  }

  return (
    <ActionBar
      notice={
        characterCount >= COUNTER_THRESHOLD && <LengthStatus characterCount={characterCount} />
      }
    >
      <Row align="flex-end">
        <InputBox
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          value={draft}
          onChangeText={(typedText) => setMessageDraft(showingId, typedText)}
          isInvalid={isTooLong}
          boxStyle={styles.box}
          style={styles.input}
        />
        <IconButton
          isWrite
          variant="solid"
          icon={ArrowUp}
          label={t('composer.send')}
          disabled={text === '' || isTooLong || isSending}
          onPress={submitDraft}
          style={styles.sendButton}
        />
      </Row>
    </ActionBar>
  );
}

function LengthStatus({ characterCount }: { characterCount: number }): ReactElement {
  const { t } = useTranslation('inbox');
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
  const limit = formatNumber(MAX_MESSAGE_LENGTH);
  return (
    <Row align="flex-end">
      <Column fill>
        {isTooLong && (
          <AppText role="alert" variant="detail" color="error">
            {t('composer.tooLong', { limit })}
          </AppText>
        )}
      </Column>
      <AppText variant="detail" color={isTooLong ? 'error' : 'textTertiary'}>
        {`${formatNumber(characterCount)} / ${limit}`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: MIN_TOUCH_TARGET, borderRadius: MIN_TOUCH_TARGET / 2 },
  input: { minHeight: 0, maxHeight: 120, paddingTop: 10, paddingBottom: 10 },
  sendButton: { borderRadius: RADII.pill },
});
