import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components/ui/ListItem';
import { useSheet } from '@/hooks/useSheet';

import { type BuyerChoiceProps, BuyerSheet } from './BuyerSheet';

/** A full-width row that shows the buyer and opens `BuyerSheet`. */
export function BuyerPicker(choiceProps: BuyerChoiceProps): ReactElement {
  const { t } = useTranslation('client');
  const sheet = useSheet();
  return (
    <>
      <ListItem
        icon={User}
        label={t(choiceProps.isOptional ? 'buyer.optionalLabel' : 'kind.buyer')}
        value={choiceProps.value?.name ?? t('choose')}
        onPress={sheet.open}
      />
      <BuyerSheet {...sheet.props} {...choiceProps} />
    </>
  );
}
