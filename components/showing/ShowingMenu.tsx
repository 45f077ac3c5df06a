import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Route from 'lucide-react-native/icons/route';
import UserRound from 'lucide-react-native/icons/user-round';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListItem, type ListItemProps } from '@/components/ui/ListItem';
import { getNextStep } from '@/lib/showing/nextStep';
import { isActionAllowed } from '@/lib/showing/state';

import type { ShowingActionProps } from './useShowingSheets';

/** The buyer, the tour, and the actions that do not fit in the action bar. */
export function ShowingMenu({ showing, onOpenSheet }: ShowingActionProps): ReactElement | null {
  const { t } = useTranslation('showing');
  const { id, buyerName, tourId } = showing;
  const items: ListItemProps[] = [];

  if (buyerName) items.push({ icon: UserRound, label: t('detail.buyer'), value: buyerName });
  if (tourId) {
    items.push({
      icon: Route,
      label: t('detail.viewTour'),
      // The tour can already be in the stack, below this showing.
      onPress: () => router.navigate(`/tour/${tourId}`, { dangerouslySingular: true }),
    });
  }
  if (isActionAllowed(showing, 'propose') && getNextStep(showing)?.name !== 'propose') {
    items.push({
      isWrite: true,
      icon: CalendarClock,
      label: t('actions.propose'),
      description: t('proposal.hint'),
      onPress: () => router.navigate(`/showing/${id}/propose`),
    });
  }
  if (isActionAllowed(showing, 'markNoShow')) {
    items.push({
      isWrite: true,
      isDestructive: true,
      icon: UserX,
      label: t('actions.markNoShow'),
      description: t('noShow.hint'),
      onPress: () => onOpenSheet('markNoShow', showing),
    });
  }

  if (items.length === 0) return null;
  return (
    <Card isFlush>
      <View style={styles.items}>
        {items.map((item) => (
          <ListItem key={item.label} {...item} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Clips the last row's divider, which would double the card's border.
  items: { marginBottom: -1 },
});
