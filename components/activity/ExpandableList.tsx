import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Column } from '@/components/ui/Flex';
import { SPACING } from '@/constants/theme';

const MAX_STEP_COUNT = 20;

interface ExpandableListProps<Item> {
  /** Completes the accessible name of the button. */
  label: string;
  items: Item[];
  /** Returns a keyed element. */
  renderItem: (item: Item) => ReactElement;
  initialCount?: number;
}

/** Shows the first items of a bounded list, and more on request. */
export function ExpandableList<Item>({
  label,
  items,
  renderItem,
  initialCount = 3,
}: ExpandableListProps<Item>): ReactElement {
  const { t } = useTranslation('portal');
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const stepCount = Math.min(items.length - visibleCount, MAX_STEP_COUNT);
  const buttonLabel = t('showMore', { count: stepCount });

  return (
    <Column gap="sm">
      {items.slice(0, visibleCount).map(renderItem)}
      {stepCount > 0 && (
        <ActionButton
          isCompact
          variant="text"
          label={buttonLabel}
          aria-label={`${label}: ${buttonLabel}`}
          onPress={() => setVisibleCount(visibleCount + MAX_STEP_COUNT)}
          style={styles.button}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -SPACING.xs },
});
