import { useLocalSearchParams } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientFields } from '@/components/client/ClientFields';
import { SellerListingPicker } from '@/components/client/SellerListingPicker';
import { ActionBar } from '@/components/ui/ActionBar';
import { ActionButton } from '@/components/ui/ActionButton';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Column } from '@/components/ui/Flex';
import { OptionCard } from '@/components/ui/OptionCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { useClientForm } from '@/hooks/useClientForm';
import type { ClientKind, ListingSummary } from '@/lib/api/schema';
import { useIsOperator } from '@/lib/stores/session';

const KIND_OPTIONS = [
  { value: 'buyer', icon: Route },
  { value: 'seller', icon: House },
] as const;

export default function AddClientScreen(): ReactElement {
  const { t } = useTranslation('client');
  const params = useLocalSearchParams<{ kind?: string }>();
  const canAddSeller = !useIsOperator();
  const [kind, setKind] = useState<ClientKind>(
    canAddSeller && params.kind === 'seller' ? 'seller' : 'buyer',
  );
  const [listing, setListing] = useState<ListingSummary>();
  const form = useClientForm({
    kind,
    mlsNumber: kind === 'seller' ? listing?.mlsNumber : undefined,
  });
  const { isPending, isSuccess } = form.mutation;

  return (
    <Screen
      background="surface"
      header={<StackHeader title={t(canAddSeller ? 'add' : 'buyer.add')} />}
      footer={
        <ActionBar>
          <ActionButton
            isWrite
            label={t('form.submit')}
            isLoading={isPending}
            onPress={form.submit}
          />
        </ActionBar>
      }
    >
      <ScrollContent>
        {canAddSeller && (
          <Column role="radiogroup" aria-label={t('form.kind')} gap="sm">
            {KIND_OPTIONS.map(({ value, icon }) => (
              <OptionCard
                key={value}
                icon={icon}
                label={t(`kind.${value}`)}
                description={t(`kindDetail.${value}`)}
                isSelected={value === kind}
                onPress={() => setKind(value)}
              />
            ))}
          </Column>
        )}
        {kind === 'seller' && (
          <SellerListingPicker
            value={listing}
            onChange={setListing}
            error={form.fieldErrors.mlsNumber}
          />
        )}
        <ClientFields form={form} />
      </ScrollContent>
      <DiscardGuard hasChanges={form.name !== '' || form.email !== ''} isSaved={isSuccess} />
    </Screen>
  );
}
