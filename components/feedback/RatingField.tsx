import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChoiceTile } from '@/components/ui/ChoiceTile';
import { FieldError } from '@/components/ui/FieldError';
import { Column, Row } from '@/components/ui/Flex';
import { MIN_TOUCH_TARGET, RADII } from '@/constants/theme';
import { formatScale, MAX_RATING, type Question } from '@/lib/feedback/questions';
import { createThemedStyles } from '@/lib/theme';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

interface RatingProps {
  question: Question;
  value: number | undefined;
}

interface RatingFieldProps extends RatingProps {
  onChange: (rating: number) => void;
  error?: string;
}

export function RatingField({ question, value, onChange, error }: RatingFieldProps): ReactElement {
  const { t } = useTranslation('feedback');
  const styles = useStyles();
  const label = t(`questions.${question}.label`);
  return (
    <QuestionFrame question={question} error={error}>
      {/* One row at every text size, so that each end stays above its label. */}
      <Row role="radiogroup" aria-label={t(`questions.${question}.title`)}>
        {RATINGS.map((rating) => (
          <ChoiceTile
            key={rating}
            label={String(rating)}
            aria-label={t('rating', { label, rating })}
            isSelected={rating === value}
            onPress={() => onChange(rating)}
            style={styles.tile}
          />
        ))}
      </Row>
    </QuestionFrame>
  );
}

/** A submitted answer. It has no controls, whose disabled look would make it hard to read. */
export function ReadOnlyRating({ question, value }: RatingProps): ReactElement {
  const { t } = useTranslation('feedback');
  const styles = useStyles();
  return (
    <QuestionFrame question={question}>
      <Row
        accessible
        role="group"
        aria-label={t('rating', { label: t(`questions.${question}.label`), rating: value })}
      >
        {RATINGS.map((rating) => (
          <View
            key={rating}
            style={[styles.tile, styles.readOnly, rating === value && styles.selected]}
          >
            <AppText
              variant="label"
              weight="semibold"
              color={rating === value ? 'onFill' : 'textTertiary'}
            >
              {rating}
            </AppText>
          </View>
        ))}
      </Row>
    </QuestionFrame>
  );
}

interface QuestionFrameProps extends Pick<RatingFieldProps, 'question' | 'error'> {
  children: ReactNode;
}

function QuestionFrame({ question, error, children }: QuestionFrameProps): ReactElement {
  const { t } = useTranslation('feedback');
  return (
    <Column gap="sm">
      <AppText role="heading" variant="bodyStrong">
        {t(`questions.${question}.title`)}
      </AppText>
      {children}
      <Row accessible aria-label={formatScale(question)} role="group" justify="space-between">
        <AppText variant="caption" color="textTertiary">
          {t(`questions.${question}.low`)}
        </AppText>
        <AppText variant="caption" color="textTertiary" align="right">
          {t(`questions.${question}.high`)}
        </AppText>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flexGrow: 1, flexBasis: 0 },
  readOnly: {
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.sunken,
  },
  selected: { backgroundColor: colors.brandFill },
}));
