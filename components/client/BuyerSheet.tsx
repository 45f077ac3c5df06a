import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppIcon } from '@/components/ui/AppIcon';
import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { ListItem } from '@/components/ui/ListItem';
import { ModalSheet, type SheetProps } from '@/components/ui/ModalSheet';
import { SearchField } from '@/components/ui/SearchField';
import { SheetResults } from '@/components/ui/SheetResults';
import { useClientForm } from '@/hooks/useClientForm';
import { useClientsQuery } from '@/hooks/useClients';
import type { ClientLink } from '@/lib/api/schema';

import { AddClientSheet } from './AddClientSheet';

/** `clientId` is the `buyerClientId` of a showing or tour. */
export type Buyer = Pick<ClientLink, 'clientId' | 'name'>;

export interface BuyerChoiceProps {
  value?: Buyer;
  /** Receives undefined only if `isOptional`. */
  onChange: (buyer: Buyer | undefined) => void;
  isOptional?: boolean;
}

/** Chooses or adds a buyer and closes. It does not navigate, so the form behind it keeps its state. */
export function BuyerSheet({
  isOpen,
  onClose,
  value,
  onChange,
  isOptional = false,
}: SheetProps & BuyerChoiceProps): ReactElement {
  const { t } = useTranslation('client');
  const [isAdding, setIsAdding] = useState(false);
  const form = useClientForm({ kind: 'buyer', onAdded: selectBuyer });

  function selectBuyer(buyer: Buyer | undefined): void {
    setIsAdding(false);
    onClose();
    onChange(buyer && { clientId: buyer.clientId, name: buyer.name });
  }

  if (isAdding) {
    return (
      <AddClientSheet
        isOpen={isOpen}
        onClose={() => setIsAdding(false)}
        title={t('buyer.add')}
        form={form}
      />
    );
  }
  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title={t('buyer.title')}>
      <Grid>
        <ActionButton
          isWrite
          isCompact
          variant="outlined"
          icon={UserPlus}
          label={t('buyer.add')}
          onPress={() => setIsAdding(true)}
        />
        {isOptional && value && (
          <ActionButton
            isCompact
            variant="text"
            label={t('buyer.clear')}
            onPress={() => selectBuyer(undefined)}
          />
        )}
      </Grid>
      <BuyerSearch selectedClientId={value?.clientId} onSelect={selectBuyer} />
    </ModalSheet>
  );
}

interface BuyerSearchProps {
  selectedClientId: string | undefined;
  onSelect: (buyer: Buyer) => void;
}

function BuyerSearch({ selectedClientId, onSelect }: BuyerSearchProps): ReactElement {
  const { t } = useTranslation('client');
  const [query, setQuery] = useState('');
  const buyersQuery = useClientsQuery({ kind: 'buyer', query });

  function renderBuyer(link: ClientLink): ReactElement {
    const isSelected = link.clientId === selectedClientId;
    return (
      <ListItem
        key={link.id}
        label={link.name}
        description={link.email}
        value={isSelected ? t('buyer.selected') : undefined}
        leading={<Avatar name={link.name} size={40} />}
        trailing={isSelected && <AppIcon icon={Check} color="brand" />}
        onPress={() => onSelect(link)}
      />
    );
  }

  return (
    <Column gap="sm">
      <SearchField
        label={t('buyer.search')}
        placeholder={t('buyer.searchPlaceholder')}
        maxLength={100}
        query={query}
        onSearch={setQuery}
      />
      <SheetResults
        query={buyersQuery}
        emptyMessage={t(query ? 'buyer.noMatch' : 'buyer.empty')}
        renderItem={renderBuyer}
      />
    </Column>
  );
}
