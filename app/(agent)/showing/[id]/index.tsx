import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShowingActionBar } from '@/components/showing/ShowingActionBar';
import { ShowingDetails, ShowingDetailsPlaceholder } from '@/components/showing/ShowingDetails';
import { useShowingSheets } from '@/components/showing/useShowingSheets';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { useNoticeReadMarker } from '@/hooks/useReadMarker';
import { useShowingQuery } from '@/hooks/useShowings';
import { isNotFound } from '@/lib/api/errors';
import { hasPrimaryAction } from '@/lib/showing/nextStep';
import { isActionAllowed } from '@/lib/showing/state';

export default function ShowingScreen(): ReactElement {
  const { t } = useTranslation('showing');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShowingQuery(id);
  const { openSheet, sheet } = useShowingSheets();
  const showing = isNotFound(query.error) ? undefined : query.data;
  useNoticeReadMarker(showing);

  const messagesButton = showing && isActionAllowed(showing, 'message') && (
    <IconButton
      icon={MessageCircle}
      label={t('detail.messages')}
      onPress={() => router.navigate(`/showing/${id}/messages`)}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('detail.title')} trailing={messagesButton} />}
      footer={
        showing &&
        hasPrimaryAction(showing) && <ShowingActionBar showing={showing} onOpenSheet={openSheet} />
      }
    >
      <QueryView
        query={query}
        notFoundTitle={t('detail.notFound')}
        loading={<ShowingDetailsPlaceholder />}
      >
        {(loadedShowing) => (
          <ScrollContent gap="md" onRefresh={query.refetch}>
            <ShowingDetails showing={loadedShowing} onOpenSheet={openSheet} />
          </ScrollContent>
        )}
      </QueryView>
      {sheet}
    </Screen>
  );
}
