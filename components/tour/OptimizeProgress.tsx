import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bar } from 'react-native-progress';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { useColors } from '@/lib/theme';

export function OptimizeProgress(): ReactElement {
  const { t } = useTranslation('tour');
  const colors = useColors();
  return (
    <Column accessible role="progressbar" aria-label={t('optimize.progress')} gap="sm">
      <AppText variant="detail" weight="semibold" color="brand">
        {t('optimize.progress')}
      </AppText>
      <Bar
        indeterminate
        width={null}
        borderWidth={0}
        color={colors.brand}
        unfilledColor={colors.brandTint}
      />
    </Column>
  );
}
