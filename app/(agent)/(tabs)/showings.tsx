import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaList } from '@/components/showing/AgendaList';
import { ShowingsByDay } from '@/components/showing/ShowingsByDay';
import { ChoiceChipRow } from '@/components/ui/ChoiceChip';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useNow } from '@/hooks/useNow';
import { formatDate } from '@/lib/format/date';
import { getPhoneTimeZone, toLocalTime } from '@/lib/format/zone';

const FILTERS = ['all', 'showingAgent', 'listingAgent', 'past'] as const;

export default function ShowingsScreen(): ReactElement {
  const { t } = useTranslation(['showing', 'common']);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const today = toLocalTime(useNow(), getPhoneTimeZone()).date;

  const header = (
    <TabHeader
      title={t('common:tabs.showings')}
      subtitle={formatDate(today, 'long')}
      trailing={
        <IconButton
          isWrite
          variant="solid"
          icon={Plus}
          label={t('list.request')}
          onPress={() => router.navigate('/listings')}
        />
      }
    >
      <ChoiceChipRow
        label={t('list.filter')}
        options={FILTERS.map((value) => ({ value, label: t(`list.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      {filter === 'past' ? (
        <ShowingsByDay view="past" />
      ) : (
        <AgendaList key={filter} role={filter === 'all' ? undefined : filter} />
      )}
    </Screen>
  );
}
