import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import Navigation from 'lucide-react-native/icons/navigation';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { ActionTile } from '@/components/ui/ActionTile';
import { ChoiceGrid } from '@/components/ui/ChoiceTile';
import { Grid } from '@/components/ui/Grid';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { TourEditor } from '@/hooks/useTourEditor';
import { DURATIONS_MIN } from '@/lib/api/limits';
import { openDirections } from '@/lib/directions';
import { getListingHref } from '@/lib/listing/routes';
import { isActionAllowed } from '@/lib/showing/state';
import { showToast } from '@/lib/toast';
import { type DraftStop, findStop, removeStop, setStopDuration } from '@/lib/tour/draft';
import { hasFixedTime } from '@/lib/tour/stop';

import { StopOverview } from './StopOverview';

interface StopSheetProps {
  editor: TourEditor;
  /** The sheet is open while this is the MLS number of a stop. */
  mlsNumber: string | undefined;
  onClose: () => void;
}

export function StopSheet({ editor, mlsNumber, onClose }: StopSheetProps): ReactElement | null {
  const { t } = useTranslation(['tour', 'showing', 'common']);
  const { stops } = editor.draft;
  const stop = findStop(stops, mlsNumber);
  if (!stop) return null;
  const scheduledStop = findStop(editor.schedule?.stops, mlsNumber);
  const { listing, showingId } = scheduledStop ?? stop;
  const title = t('stop.position', { number: stops.indexOf(stop) + 1, total: stops.length });
  const showing = editor.showingsQuery.data?.items.find(({ id }) => id === showingId);

  function openRoute(href: string): void {
    onClose();
    router.navigate(href);
  }

  return (
    <ModalSheet isOpen onClose={onClose} title={title}>
      <StopOverview listing={listing} stop={scheduledStop} />
      <Grid>
        <ActionTile
          icon={Navigation}
          label={t('common:directions')}
          onPress={() => openDirections(listing)}
        />
        {showingId !== undefined && (
          <ActionTile
            icon={CalendarCheck}
            label={t('stop.showing')}
            onPress={() => openRoute(`/showing/${showingId}`)}
          />
        )}
        <ActionTile
          icon={House}
          label={t('stop.listing')}
          onPress={() => openRoute(getListingHref(listing.mlsNumber))}
        />
      </Grid>
      {showing && isActionAllowed(showing, 'giveFeedback') && (
        <ActionButton
          icon={Star}
          label={t('showing:nextStep.giveFeedback')}
          onPress={() => openRoute(`/showing/${showing.id}/feedback`)}
        />
      )}
      {editor.isEditable && scheduledStop?.showingStatus !== 'completed' && (
        <StopControls
          editor={editor}
          stop={stop}
          isTimeFixed={scheduledStop !== undefined && hasFixedTime(scheduledStop)}
          onClose={onClose}
        />
      )}
    </ModalSheet>
  );
}

interface StopControlsProps extends Omit<StopSheetProps, 'mlsNumber'> {
  stop: DraftStop;
  isTimeFixed: boolean;
}

function StopControls({ editor, stop, isTimeFixed, onClose }: StopControlsProps): ReactElement {
  const { t } = useTranslation(['tour', 'common']);
  const { draft, setDraft } = editor;
  const { mlsNumber, address } = stop.listing;

  function removeFromTour(): void {
    onClose();
    setDraft(removeStop(draft, mlsNumber));
    if (stop.showingId) showToast('success', t('stop.staysBooked', { address }));
  }

  return (
    <>
      {isTimeFixed ? (
        <Notice icon={Lock} message={t('stop.lengthFixed')} />
      ) : (
        <Section title={t('stop.length')}>
          <ChoiceGrid
            isWrite
            label={t('stop.length')}
            options={DURATIONS_MIN.map((value) => ({
              value,
              label: t('common:duration.minutes', { count: value }),
            }))}
            value={stop.durationMin}
            onChange={(durationMin) => setDraft(setStopDuration(draft, mlsNumber, durationMin))}
          />
        </Section>
      )}
      <ActionButton
        isWrite
        variant="destructive"
        label={t('stop.remove')}
        onPress={removeFromTour}
      />
    </>
  );
}
