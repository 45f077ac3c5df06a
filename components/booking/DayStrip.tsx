import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ChoiceTile } from '@/components/ui/ChoiceTile';
import { FullBleed } from '@/components/ui/FullBleed';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { addDays, countDaysBetween, formatDate } from '@/lib/format/date';

const TILE_WIDTH = 50;
const TILE_GAP = SPACING.sm;

interface DayStripProps {
  minDate: string;
  maxDate: string;
  value: string;
  onChange: (date: string) => void;
}

/** A horizontal list of days that keeps the selected one centered. */
export function DayStrip({ minDate, maxDate, value, onChange }: DayStripProps): ReactElement {
  const { t } = useTranslation('booking');
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);

  const dayCount = countDaysBetween(minDate, maxDate) + 1;
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(minDate, index));
  const tileWidth = TILE_WIDTH * Math.max(fontScale, 1);
  const selectedTileX = SCREEN_MARGIN + countDaysBetween(minDate, value) * (tileWidth + TILE_GAP);
  const scrollX = Math.max(selectedTileX - (windowWidth - tileWidth) / 2, 0);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      scrollRef.current?.scrollTo({ x: scrollX, animated: !isMotionReduced }),
    );
  }, [scrollX]);

  return (
    <FullBleed>
      <ScrollView
        ref={scrollRef}
        role="radiogroup"
        aria-label={t('day')}
        horizontal
        showsHorizontalScrollIndicator={false}
        // On mount the effect runs before the content has a width, and cannot scroll.
        onContentSizeChange={() => scrollRef.current?.scrollTo({ x: scrollX, animated: false })}
        contentContainerStyle={styles.content}
      >
        {dates.map((date) => (
          <ChoiceTile
            key={date}
            aria-label={formatDate(date, 'long')}
            caption={formatDate(date, 'weekdayShort')}
            label={formatDate(date, 'day')}
            isSelected={date === value}
            onPress={() => onChange(date)}
            style={{ width: tileWidth }}
          />
        ))}
      </ScrollView>
    </FullBleed>
  );
}

const styles = StyleSheet.create({
  content: { gap: TILE_GAP, paddingHorizontal: SCREEN_MARGIN },
});
