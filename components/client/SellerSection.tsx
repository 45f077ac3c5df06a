import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { QueryView } from '@/components/ui/QueryView';
import { useClientForm } from '@/hooks/useClientForm';
import { useClientsQuery } from '@/hooks/useClients';
import { useSheet } from '@/hooks/useSheet';
import { useIsOperator } from '@/lib/stores/session';

import { AddClientSheet } from './AddClientSheet';
import { ClientRow } from './ClientRow';

interface SellerSectionProps {
  mlsNumber: string;
}

/** A `ListSection` of a listing's sellers. It adds and changes them in sheets, without navigating. */
export function SellerSection({ mlsNumber }: SellerSectionProps): ReactElement {
  const { t } = useTranslation('client');
  const sheet = useSheet();
  const isOperator = useIsOperator();
  const sellersQuery = useClientsQuery({ kind: 'seller', mlsNumber });
  const form = useClientForm({ kind: 'seller', mlsNumber, onAdded: sheet.close });
  const placeholder = (
    <LoadingPlaceholder>
      <PlaceholderBlock height={36} />
    </LoadingPlaceholder>
  );

  return (
    <ListSection
      title={t('seller.title')}
      footnote={t(isOperator ? 'seller.operatorFootnote' : 'seller.footnote')}
    >
      <QueryView query={sellersQuery} loading={placeholder}>
        {({ items }) =>
          items.map((link) => <ClientRow key={link.id} link={link} description={link.email} />)
        }
      </QueryView>
      {!isOperator && (
        <ListItem isWrite icon={UserPlus} label={t('seller.add')} onPress={sheet.open} />
      )}
      <AddClientSheet {...sheet.props} title={t('seller.add')} form={form} />
    </ListSection>
  );
}
