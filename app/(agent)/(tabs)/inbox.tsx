import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxEntries } from '@/components/inbox/InboxEntries';
import { MarkAllReadButton } from '@/components/inbox/MarkAllReadButton';
import { ChoiceChipRow } from '@/components/ui/ChoiceChip';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import type { InboxFilter } from '@/lib/api/schema';

const FILTERS = [undefined, 'messages', 'notifications'] as const;

export default function AgentInboxScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  const [filter, setFilter] = useState<InboxFilter>();
  const options = FILTERS.map((value) => ({ value, label: t(`filters.${value ?? 'all'}`) }));
  return (
    <Screen
      header={
        <TabHeader title={t('title')} trailing={<MarkAllReadButton />}>
          <ChoiceChipRow
            label={t('filters.label')}
            options={options}
            value={filter}
            onChange={setFilter}
          />
        </TabHeader>
      }
    >
      <InboxEntries key={filter} filter={filter} />
    </Screen>
  );
}
