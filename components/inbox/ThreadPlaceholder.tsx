import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Flex';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { RADII } from '@/constants/theme';

export function ThreadPlaceholder(): ReactElement {
  return (
    <LoadingPlaceholder repeatCount={3}>
      <PlaceholderBlock width="70%" height={60} radius={RADII.card} />
      <Column align="flex-end">
        <PlaceholderBlock width="50%" height={40} radius={RADII.card} />
      </Column>
    </LoadingPlaceholder>
  );
}
