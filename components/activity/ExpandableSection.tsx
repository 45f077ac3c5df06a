import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';

import { ExpandableList } from './ExpandableList';

interface ExpandableSectionProps<Item> {
  title: string;
  items: Item[];
  /** Returns a keyed element. */
  renderItem: (item: Item) => ReactElement;
  /** Without it, a section with no items is left out. */
  emptyMessage?: string;
  /** Shown above the items. */
  children?: ReactNode;
}

export function ExpandableSection<Item>({
  title,
  items,
  renderItem,
  emptyMessage,
  children,
}: ExpandableSectionProps<Item>): ReactElement | null {
  if (items.length === 0 && emptyMessage === undefined) return null;
  return (
    <Section title={title}>
      {children}
      {items.length > 0 ? (
        <ExpandableList label={title} items={items} renderItem={renderItem} />
      ) : (
        <Card>
          <AppText variant="detail" color="textTertiary">
            {emptyMessage}
          </AppText>
        </Card>
      )}
    </Section>
  );
}
