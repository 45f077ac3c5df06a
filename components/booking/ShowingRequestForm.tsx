import Ban from 'lucide-react-native/icons/ban';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BuyerPicker } from '@/components/client/BuyerPicker';
import type { Buyer } from '@/components/client/BuyerSheet';
import { ListingRow } from '@/components/listing/ListingRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column } from '@/components/ui/Flex';
import { FullBleed } from '@/components/ui/FullBleed';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useShowingRequest } from '@/hooks/useShowingRequest';
import { useSlotSelection } from '@/hooks/useSlotSelection';
import type { Agent, Listing, Showing, Slot } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';
import { formatZoneName } from '@/lib/format/zone';
import { createThemedStyles } from '@/lib/theme';

import { ShowingAgentPicker } from './ShowingAgentPicker';
import { SlotPicker } from './SlotPicker';
import { SlotSubmitButton } from './SlotSubmitButton';

interface ShowingRequestFormProps {
  title: string;
  listing: Listing;
  /** The declined or cancelled showing whose buyer, length and day the form starts with. */
  previousShowing?: Showing;
}

export function ShowingRequestForm({
  title,
  listing,
  previousShowing,
}: ShowingRequestFormProps): ReactElement {
  const { t } = useTranslation(['booking', 'listing']);
  const styles = useStyles();
  const { mlsNumber, timeZone, approvalMode, nextOpening, isListingAgent } = listing;
  const [buyer, setBuyer] = useState(getBuyer(previousShowing));
  const [showingAgent, setShowingAgent] = useState<Agent>();
  const [isOverrideOn, setIsOverrideOn] = useState(false);
  const selection = useSlotSelection({
    listing,
    defaultInstant: previousShowing?.start ?? nextOpening,
    defaultDurationMin: previousShowing?.durationMin,
    overrideBlock: isOverrideOn || undefined,
  });
  const request = useShowingRequest();

  function submitSlot({ start, overridesBlock }: Slot): void {
    request.send({
      mlsNumber,
      start,
      durationMin: selection.durationMin,
      buyerClientId: showingAgent ? undefined : buyer?.clientId,
      showingAgentId: showingAgent?.id,
      // Set per slot, so that a block added after the slots loaded is not overridden unseen.
      overrideBlock: overridesBlock || undefined,
    });
  }

  // A request that timed out can have taken its own slot, so the retry does not read the selection.
  const { failure } = request;
  const isOtherSlotSelected = selection.slot && selection.slot.start !== failure?.input.start;
  const failureNotice = failure && !isOtherSlotSelected && (
    <ErrorNotice error={failure.error} onRetry={() => request.send(failure.input)} />
  );

  return (
    <Screen
      background="surface"
      header={<StackHeader title={title} />}
      footer={
        <>
          {!showingAgent && (
            <View style={styles.buyer}>
              <BuyerPicker isOptional value={buyer} onChange={setBuyer} />
            </View>
          )}
          <ActionBar notice={failureNotice}>
            <SlotSubmitButton
              selection={selection}
              formatLabel={(time) => t(isListingAgent ? 'submit.book' : 'submit.request', { time })}
              isLoading={request.isSending}
              onSubmit={submitSlot}
            />
          </ActionBar>
        </>
      }
    >
      <ScrollContent onRefresh={selection.slotsQuery.refetch}>
        <Column gap="xs">
          <ListingRow
            listing={listing}
            caption={joinDetails(
              t(isListingAgent ? 'listing:yourListing' : `listing:approval.${approvalMode}`),
              formatZoneName(timeZone),
            )}
          />
          {isListingAgent && (
            <FullBleed>
              <ShowingAgentPicker value={showingAgent} onChange={setShowingAgent} />
              <SwitchRow
                icon={Ban}
                label={t('overrideBlock.label')}
                description={t('overrideBlock.description')}
                value={isOverrideOn}
                onChange={setIsOverrideOn}
              />
            </FullBleed>
          )}
        </Column>
        <SlotPicker selection={selection} />
      </ScrollContent>
    </Screen>
  );
}

function getBuyer(showing: Showing | undefined): Buyer | undefined {
  if (!showing?.buyerClientId || !showing.buyerName) return undefined;
  return { clientId: showing.buyerClientId, name: showing.buyerName };
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margin merges the row's bottom border with the top border of the action bar.
  buyer: { marginBottom: -1, borderTopWidth: 1, borderTopColor: colors.divider },
}));
