import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { ChoiceGrid } from '@/components/ui/ChoiceTile';
import { Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { Section } from '@/components/ui/Section';
import type { ChoiceGroupProps } from '@/components/ui/Selectable';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { ListingSort, ListingStatus } from '@/lib/api/schema';
import { formatDollars } from '@/lib/format/number';
import type { ListingFilters } from '@/lib/listing/filters';
import { type ParsedPrice, parsePriceRange } from '@/lib/listing/price';

const BED_COUNTS = [1, 2, 3, 4, 5];
const STATUSES: ListingStatus[] = ['active', 'pending', 'sold', 'withdrawn'];
const PRICE_SORTS: ListingSort[] = ['priceAscending', 'priceDescending'];

interface ListingFilterFormProps {
  initialFilters: ListingFilters;
  onApply: (filters: ListingFilters) => void;
}

export function ListingFilterForm({
  initialFilters,
  onApply,
}: ListingFilterFormProps): ReactElement {
  const { t } = useTranslation('listing');
  const [minPriceText, setMinPriceText] = useState(formatAmount(initialFilters.minPrice));
  const [maxPriceText, setMaxPriceText] = useState(formatAmount(initialFilters.maxPrice));
  const [minBeds, setMinBeds] = useState(initialFilters.minBeds);
  const [status, setStatus] = useState(initialFilters.status);
  const [sort, setSort] = useState(initialFilters.sort);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { min, max } = parsePriceRange(minPriceText, maxPriceText);

  function submitFilters(): void {
    setIsSubmitted(true);
    if (min.error || max.error) return;
    onApply({ minPrice: min.amount, maxPrice: max.amount, minBeds, status, sort });
  }

  return (
    <>
      <Section title={t('filters.price')}>
        <Grid>
          <PriceField
            label={t('filters.minPrice')}
            placeholder={t('filters.noMinimum')}
            value={minPriceText}
            onChangeText={setMinPriceText}
            price={min}
            isErrorVisible={isSubmitted}
          />
          <PriceField
            label={t('filters.maxPrice')}
            placeholder={t('filters.noMaximum')}
            value={maxPriceText}
            onChangeText={setMaxPriceText}
            price={max}
            isErrorVisible={isSubmitted}
          />
        </Grid>
        <AppText variant="detail" color="textTertiary">
          {t('filters.priceHint')}
        </AppText>
      </Section>
      <Section title={t('filters.beds')}>
        <ChoiceGrid
          label={t('filters.beds')}
          gap="xs"
          options={[
            { value: undefined, label: t('filters.any'), 'aria-label': t('filters.anyBeds') },
            ...BED_COUNTS.map((value) => ({
              value,
              label: `${value}+`,
              'aria-label': t('filters.minBeds', { minBeds: value }),
            })),
          ]}
          value={minBeds}
          onChange={setMinBeds}
        />
      </Section>
      <ChipSection
        label={t('filters.status')}
        options={[
          { value: undefined, label: t('filters.anyStatus') },
          ...STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
        ]}
        value={status}
        onChange={setStatus}
      />
      <ChipSection
        label={t('filters.sort')}
        options={[
          { value: undefined, label: t('sort.newest') },
          ...PRICE_SORTS.map((value) => ({ value, label: t(`sort.${value}`) })),
        ]}
        value={sort}
        onChange={setSort}
      />
      <Grid gap="md">
        <ActionButton variant="outlined" label={t('filters.reset')} onPress={() => onApply({})} />
        <ActionButton label={t('filters.apply')} onPress={submitFilters} />
      </Grid>
    </>
  );
}

function ChipSection<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <Section title={label}>
      <Row wrap gap="xs" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <ChoiceChip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Section>
  );
}

interface PriceFieldProps extends Pick<TextFieldProps, 'label' | 'placeholder' | 'value'> {
  onChangeText: (text: string) => void;
  price: ParsedPrice;
  isErrorVisible: boolean;
}

function PriceField({ price, isErrorVisible, ...fieldProps }: PriceFieldProps): ReactElement {
  const { t } = useTranslation('listing');

  function normalizeText(): void {
    if (!price.error) fieldProps.onChangeText(formatAmount(price.amount));
  }

  return (
    <TextField
      {...fieldProps}
      // A numeric keypad has no letters for "750k".
      keyboardType="numbers-and-punctuation"
      returnKeyType="done"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      maxLength={30}
      onBlur={normalizeText}
      error={isErrorVisible && price.error ? t(`filters.priceErrors.${price.error}`) : undefined}
    />
  );
}

function formatAmount(amount: number | undefined): string {
  return amount === undefined ? '' : formatDollars(amount);
}
