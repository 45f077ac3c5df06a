import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ChoiceGrid } from '@/components/ui/ChoiceTile';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column, Row } from '@/components/ui/Flex';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { ModalSheet, type SheetProps } from '@/components/ui/ModalSheet';
import { Photo } from '@/components/ui/Photo';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import type { Tone } from '@/constants/theme';
import { useDelayPreviewQuery, useReportTourDelayMutation } from '@/hooks/useTours';
import { DEFAULT_DELAY_MIN, DELAYS_MIN } from '@/lib/api/limits';
import type { StopDelay, StopDelayEffect } from '@/lib/api/schema';
import { formatDuration, formatTime } from '@/lib/format/time';

const EFFECT_TONES: Record<StopDelayEffect, Tone> = {
  moved: 'brand',
  lateNotice: 'warning',
  unaffected: 'success',
};

interface DelayFormProps extends Pick<SheetProps, 'onClose'> {
  tourId: string;
  /** The stop that the agent is late for. Defaults to the next one. */
  showingId?: string;
}

export function TourDelaySheet({
  isOpen,
  ...formProps
}: SheetProps & DelayFormProps): ReactElement {
  const { t } = useTranslation('tour');
  return (
    <ModalSheet isOpen={isOpen} onClose={formProps.onClose} title={t('delay.title')}>
      <DelayForm {...formProps} />
    </ModalSheet>
  );
}

function DelayForm({ tourId, showingId, onClose }: DelayFormProps): ReactElement {
  const { t } = useTranslation('tour');
  const [delayMin, setDelayMin] = useState(DEFAULT_DELAY_MIN);
  const previewQuery = useDelayPreviewQuery(tourId, { delayMin, showingId });
  const reportMutation = useReportTourDelayMutation(tourId);
  const placeholder = (
    <LoadingPlaceholder repeatCount={3} isFlush>
      <PlaceholderBlock height={44} />
    </LoadingPlaceholder>
  );

  function reportDelay(): void {
    reportMutation.mutate({ delayMin, showingId }, { onSuccess: onClose });
  }

  return (
    <>
      <Section title={t('delay.amount')}>
        <ChoiceGrid
          isWrite
          label={t('delay.amount')}
          options={DELAYS_MIN.map((value) => ({ value, label: formatDuration(value) }))}
          value={delayMin}
          onChange={setDelayMin}
        />
      </Section>
      <Section title={t('delay.effects')}>
        <QueryView query={previewQuery} loading={placeholder} notFoundTitle={t('notFound')}>
          {({ items }) => (
            <Column gap="md" style={previewQuery.isPlaceholderData && styles.outdated}>
              {items.map((stopDelay) => (
                <StopDelayRow key={stopDelay.showingId} stopDelay={stopDelay} />
              ))}
              <AppText variant="detail" color="textTertiary">
                {t('delay.hint')}
              </AppText>
            </Column>
          )}
        </QueryView>
      </Section>
      <ErrorNotice error={reportMutation.error} onRetry={reportDelay} />
      <ActionButton
        isWrite
        label={t('delay.confirm', { duration: formatDuration(delayMin) })}
        disabled={!previewQuery.data || previewQuery.isPlaceholderData}
        isLoading={reportMutation.isPending}
        onPress={reportDelay}
      />
    </>
  );
}

function StopDelayRow({ stopDelay }: { stopDelay: StopDelay }): ReactElement {
  const { t } = useTranslation('tour');
  const { listing, effect, start, expectedStart } = stopDelay;
  return (
    <Row accessible gap="md">
      <Photo uri={listing.photo} size={44} />
      <Column fill>
        <Row justify="space-between">
          <AppText variant="bodyStrong">{listing.address}</AppText>
          <StatusChip label={t(`delay.effect.${effect}`)} tone={EFFECT_TONES[effect]} />
        </Row>
        <AppText variant="detail" color="textSecondary">
          {t(`delay.detail.${effect}`, {
            start: formatTime(start, listing.timeZone),
            expectedStart: formatTime(expectedStart, listing.timeZone),
          })}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.45 },
});
