import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FullBleed } from '@/components/ui/FullBleed';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { useSheet } from '@/hooks/useSheet';
import { useDeleteTourMutation } from '@/hooks/useTours';
import type { Tour } from '@/lib/api/schema';
import { goBack } from '@/lib/navigation';

interface DeleteTourButtonProps {
  tour: Tour;
}

export function DeleteTourButton({ tour }: DeleteTourButtonProps): ReactElement {
  const { t } = useTranslation('tour');
  const sheet = useSheet();
  const deleteMutation = useDeleteTourMutation(tour.id);

  function deleteTour(): void {
    deleteMutation.mutate(undefined, {
      onSuccess: () => {
        sheet.close();
        goBack();
      },
    });
  }

  return (
    <FullBleed>
      <ListSection>
        <ListItem
          isWrite
          isDestructive
          icon={Trash2}
          label={t('delete.action')}
          onPress={sheet.open}
        />
      </ListSection>
      <ConfirmSheet
        {...sheet.props}
        isDestructive
        title={t('delete.title')}
        message={t('delete.message', { name: tour.buyerName })}
        confirmLabel={t('delete.confirm')}
        isLoading={deleteMutation.isPending}
        onConfirm={deleteTour}
      />
    </FullBleed>
  );
}
