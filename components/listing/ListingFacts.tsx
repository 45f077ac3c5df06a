import type { LucideIcon } from 'lucide-react-native';
import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import type { ListingSummary } from '@/lib/api/schema';
import { formatDollars, formatNumber } from '@/lib/format/number';

import { ListingStatusChip } from './ListingStatusChip';

interface ListingFactsProps {
  listing: ListingSummary;
  headlineVariant: 'figure' | 'title';
}

/** Price, status, beds, baths and living area. The address replaces an unknown price. */
export function ListingFacts({ listing, headlineVariant }: ListingFactsProps): ReactElement {
  const { t } = useTranslation('listing');
  const { price, beds, baths, livingAreaSqFt } = listing;
  const hasFacts = [beds, baths, livingAreaSqFt].some((value) => value !== undefined);

  return (
    <>
      <Row wrap justify="space-between">
        <AppText variant={headlineVariant} numberOfLines={1}>
          {price === undefined ? listing.address : formatDollars(price)}
        </AppText>
        <ListingStatusChip listing={listing} />
      </Row>
      {hasFacts && (
        <Row wrap gap="md">
          {beds !== undefined && (
            <Fact
              icon={BedDouble}
              text={beds === 0 ? t('facts.studio') : t('facts.beds', { count: beds })}
            />
          )}
          {baths !== undefined && <Fact icon={Bath} text={t('facts.baths', { count: baths })} />}
          {livingAreaSqFt !== undefined && (
            <Fact
              icon={Ruler}
              text={t('facts.livingArea', { area: formatNumber(livingAreaSqFt) })}
            />
          )}
        </Row>
      )}
    </>
  );
}

interface FactProps {
  icon: LucideIcon;
  text: string;
  numberOfLines?: number;
}

export function Fact({ icon, text, numberOfLines }: FactProps): ReactElement {
  return (
    <Row gap="xs" style={styles.fact}>
      <AppIcon icon={icon} size={15} color="textSecondary" />
      <AppText variant="detail" color="textSecondary" numberOfLines={numberOfLines}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1 },
});
