import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ui/ListSection';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useManagersQuery } from '@/hooks/useManagers';
import { useIsOperator } from '@/lib/stores/session';

import { AddManagerRow } from './AddManagerRow';
import { ManagerRow } from './ManagerRow';
import type { SettingsProps } from './settingsProps';

export function ManagerList({ settings: { mlsNumber } }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  const isOperator = useIsOperator();
  const managersQuery = useManagersQuery(mlsNumber);
  return (
    <QueryView query={managersQuery}>
      {({ items }) => (
        <ScrollContent padding="vertical" onRefresh={managersQuery.refetch}>
          <ListSection title={t('managers.heading')} footnote={t('managers.description')}>
            {items.map((manager) => (
              <ManagerRow key={manager.agent.id} mlsNumber={mlsNumber} manager={manager} />
            ))}
            {!isOperator && <AddManagerRow mlsNumber={mlsNumber} />}
          </ListSection>
        </ScrollContent>
      )}
    </QueryView>
  );
}
