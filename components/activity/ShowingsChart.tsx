import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import type { DailyShowingCount } from '@/lib/api/schema';
import { formatDate } from '@/lib/format/date';
import { createThemedStyles } from '@/lib/theme';

const MAX_BAR_HEIGHT = 56;
const EMPTY_BAR_HEIGHT = 3;
/** Keeps a single showing from filling the chart's height. */
const MIN_AXIS_COUNT = 2;

interface ShowingsChartProps {
  /** Consecutive days, ending today. */
  days: DailyShowingCount[];
}

export function ShowingsChart({ days }: ShowingsChartProps): ReactElement {
  const { t } = useTranslation(['portal', 'common']);
  const styles = useStyles();
  const [firstDay] = days;
  const axisCount = Math.max(MIN_AXIS_COUNT, ...days.map((day) => day.count));
  const summary = days
    .filter(({ count }) => count > 0)
    .map(({ date, count }) => t('chart.day', { count, date: formatDate(date, 'monthDay') }))
    .join(', ');

  return (
    <Card gap="sm">
      <AppText role="heading" variant="bodyStrong">
        {t('chart.title', { count: days.length })}
      </AppText>
      {summary === '' ? (
        <AppText variant="detail" color="textTertiary">
          {t('chart.empty')}
        </AppText>
      ) : (
        <>
          <Row accessible role="img" aria-label={summary} align="flex-end" style={styles.bars}>
            {days.map(({ date, count }) => (
              <Column key={date} fill>
                {count > 0 && (
                  <AppText
                    variant="caption"
                    color="textTertiary"
                    align="center"
                    maxFontSizeMultiplier={1}
                  >
                    {count}
                  </AppText>
                )}
                <View
                  style={[
                    styles.bar,
                    count > 0 ? { height: (MAX_BAR_HEIGHT * count) / axisCount } : styles.emptyBar,
                  ]}
                />
              </Column>
            ))}
          </Row>
          <Row aria-hidden justify="space-between">
            <AppText variant="caption" color="textTertiary">
              {firstDay && formatDate(firstDay.date, 'monthDay')}
            </AppText>
            <AppText variant="caption" color="textTertiary">
              {t('common:day.today')}
            </AppText>
          </Row>
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bars: { gap: 5 },
  bar: { borderRadius: 4, backgroundColor: colors.brand },
  emptyBar: { height: EMPTY_BAR_HEIGHT, backgroundColor: colors.divider },
}));
