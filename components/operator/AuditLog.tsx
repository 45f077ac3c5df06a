import Headset from 'lucide-react-native/icons/headset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/components/ui/ActionButton';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { PagedList } from '@/components/ui/PagedList';
import { RowsPlaceholder } from '@/components/ui/RowsPlaceholder';
import { useAuditLogQuery } from '@/hooks/useAuditLog';
import { formatDay } from '@/lib/format/time';
import { getPhoneTimeZone } from '@/lib/format/zone';

import { AuditRow, type AuditViewer } from './AuditRow';

interface AuditLogProps {
  viewer: AuditViewer;
  emptyAction?: ButtonAction;
}

export function AuditLog({ viewer, emptyAction }: AuditLogProps): ReactElement {
  const { t } = useTranslation('operator');
  const query = useAuditLogQuery();
  return (
    <PagedList
      layout="rows"
      label={t(`audit.${viewer}.label`)}
      query={query}
      getKey={(entry) => entry.id}
      getSectionTitle={(entry) => formatDay(entry.at, getPhoneTimeZone(), 'long')}
      renderItem={(entry) => <AuditRow entry={entry} viewer={viewer} />}
      loading={<RowsPlaceholder />}
      empty={
        <EmptyPlaceholder
          icon={Headset}
          title={t(`audit.${viewer}.emptyTitle`)}
          message={t(`audit.${viewer}.emptyMessage`)}
          action={emptyAction}
        />
      }
    />
  );
}
