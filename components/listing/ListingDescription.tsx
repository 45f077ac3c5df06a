import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Grid } from '@/components/ui/Grid';
import { Section } from '@/components/ui/Section';
import { FactTile } from '@/components/ui/ValueTiles';
import { SPACING } from '@/constants/theme';
import type { Listing } from '@/lib/api/schema';
import { formatDollars } from '@/lib/format/number';

const COLLAPSED_LINE_COUNT = 4;
/** Longer text exceeds `COLLAPSED_LINE_COUNT` lines on every phone. */
const MAX_UNCOLLAPSED_LENGTH = 320;

interface ListingDescriptionProps {
  listing: Listing;
}

export function ListingDescription({ listing }: ListingDescriptionProps): ReactElement {
  const { t } = useTranslation('listing');
  const { description, area, yearBuilt, price, livingAreaSqFt, mlsNumber } = listing;

  return (
    <Section title={t('about.title')}>
      {description ? <CollapsibleText text={description} /> : null}
      <Grid columnCount={2}>
        {area ? <FactTile label={t('facts.area')} value={area} /> : null}
        {yearBuilt ? <FactTile label={t('facts.yearBuilt')} value={yearBuilt} /> : null}
        {price && livingAreaSqFt ? (
          <FactTile
            label={t('facts.pricePerSquareFoot')}
            value={formatDollars(price / livingAreaSqFt)}
          />
        ) : null}
        <FactTile label={t('facts.mlsNumber')} value={mlsNumber} />
      </Grid>
    </Section>
  );
}

function CollapsibleText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('listing');
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <>
      <AppText
        color="textSecondary"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      {isCollapsible && (
        <ActionButton
          variant="text"
          isCompact
          label={t(isExpanded ? 'about.collapse' : 'about.expand')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginVertical: -SPACING.sm, marginLeft: -SPACING.xs },
});
