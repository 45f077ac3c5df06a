import Ban from 'lucide-react-native/icons/ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ChoiceGrid } from '@/components/ui/ChoiceTile';
import { Column, Row } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import type { SlotGroup } from '@/lib/booking/timeline';
import { formatTime, getTimeParts } from '@/lib/format/time';

/** Slots start every 15 minutes, so a full row is one hour. */
export const SLOT_COLUMN_COUNT = 4;

const WARNINGS = [
  { flag: 'overridesBlock', icon: Ban },
  { flag: 'overlapsOwnShowing', icon: TriangleAlert },
] as const;

interface SlotGridProps {
  group: SlotGroup;
  timeZone: string;
  selectedStart: string | undefined;
  onSelect: (start: string) => void;
}

export function SlotGrid({
  group,
  timeZone,
  selectedStart,
  onSelect,
}: SlotGridProps): ReactElement {
  const { t } = useTranslation('booking');
  const title = t(`partOfDay.${group.partOfDay}`);
  const legend = WARNINGS.filter(({ flag }) => group.slots.some((slot) => slot[flag]));

  const options = group.slots.map((slot) => {
    const warnings = WARNINGS.filter(({ flag }) => slot[flag]);
    const warningTexts = warnings.map(({ flag }) => t(`warnings.${flag}`));
    return {
      value: slot.start,
      label: getTimeParts(slot.start, timeZone).clock,
      icon: warnings[0]?.icon,
      'aria-label': [formatTime(slot.start, timeZone), ...warningTexts].join(', '),
    };
  });

  return (
    <Column gap="sm">
      {group.isFirstInPartOfDay && <Section title={title} />}
      <ChoiceGrid
        label={title}
        columnCount={SLOT_COLUMN_COUNT}
        options={options}
        value={selectedStart}
        onChange={onSelect}
      />
      {legend.map(({ flag, icon }) => (
        <Row key={flag} gap="xs">
          <AppIcon icon={icon} size={13} color="warning" />
          <AppText variant="caption" color="warning">
            {t(`warnings.${flag}`)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}
