import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { RADII } from '@/constants/theme';
import { MAX_RATING, QUESTIONS, type Ratings } from '@/lib/feedback/questions';
import { createThemedStyles } from '@/lib/theme';

const LABEL_WIDTH = 76;
const VALUE_WIDTH = 26;

interface RatingBarsProps {
  ratings: Ratings;
  fractionDigits?: number;
}

export function RatingBars({ ratings, fractionDigits = 0 }: RatingBarsProps): ReactElement {
  const { t } = useTranslation('feedback');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  return (
    <Column gap="xs">
      {QUESTIONS.map((question) => {
        const label = t(`questions.${question}.label`);
        const rating = ratings[question].toFixed(fractionDigits);
        return (
          <Row key={question} accessible role="group" aria-label={t('rating', { label, rating })}>
            <AppText
              variant="label"
              weight="regular"
              color="textSecondary"
              style={{ minWidth: LABEL_WIDTH * fontScale }}
            >
              {label}
            </AppText>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * ratings[question]) / MAX_RATING}%` }]} />
            </View>
            <AppText
              variant="label"
              weight="semibold"
              align="right"
              style={{ minWidth: VALUE_WIDTH * fontScale }}
            >
              {rating}
            </AppText>
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.brandTint },
  bar: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.brand },
}));
