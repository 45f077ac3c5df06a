import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TourList } from '@/components/tour/TourList';
import { ChoiceChipRow } from '@/components/ui/ChoiceChip';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import type { TourView } from '@/lib/api/schema';
import { getNewTourId } from '@/lib/stores/tourDrafts';

const VIEWS: TourView[] = ['upcoming', 'past'];

function openNewTour(): void {
  router.navigate(`/tour/${getNewTourId()}`);
}

export default function ToursScreen(): ReactElement {
  const { t } = useTranslation('tour');
  const [view, setView] = useState<TourView>('upcoming');
  const newTourButton = (
    <IconButton isWrite icon={Plus} variant="solid" label={t('newTour')} onPress={openNewTour} />
  );

  return (
    <Screen
      header={
        <TabHeader title={t('list.title')} trailing={newTourButton}>
          <ChoiceChipRow
            label={t('list.views')}
            options={VIEWS.map((value) => ({ value, label: t(`list.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </TabHeader>
      }
    >
      <TourList key={view} view={view} onNewTour={openNewTour} />
    </Screen>
  );
}
