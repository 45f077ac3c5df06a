import type { ReactElement } from 'react';

import { Grid } from '@/components/ui/Grid';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { RADII } from '@/constants/theme';

export function ActivityPlaceholder(): ReactElement {
  return (
    <LoadingPlaceholder>
      <Grid>
        <PlaceholderBlock height={68} />
        <PlaceholderBlock height={68} />
        <PlaceholderBlock height={68} />
      </Grid>
      <PlaceholderBlock height={140} radius={RADII.card} />
      <PlaceholderBlock height={210} radius={RADII.card} />
    </LoadingPlaceholder>
  );
}
