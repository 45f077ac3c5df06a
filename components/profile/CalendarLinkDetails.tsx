import { setStringAsync } from 'expo-clipboard';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { FullBleed } from '@/components/ui/FullBleed';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { openCalendarSubscription } from '@/lib/calendarSubscription';
import { showToast } from '@/lib/toast';

import { CalendarLinkRevocation } from './CalendarLinkRevocation';

interface CalendarLinkDetailsProps {
  url: string;
}

export function CalendarLinkDetails({ url }: CalendarLinkDetailsProps): ReactElement {
  const { t } = useTranslation('profile');

  async function copyLink(): Promise<void> {
    await setStringAsync(url);
    showToast('success', t('calendar.copied'));
  }

  return (
    <ScrollContent gap="xxl">
      <Card gap="md">
        <Row gap="md">
          <IconAvatar icon={CalendarSync} />
          <Column fill>
            <AppText variant="heading">{t('calendar.linkLabel')}</AppText>
            <AppText variant="detail" color="textTertiary">
              {t('calendar.privacy')}
            </AppText>
          </Column>
        </Row>
        <Card variant="sunken">
          <AppText variant="detail" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {url}
          </AppText>
        </Card>
        <ActionButton
          icon={CalendarPlus}
          label={t('calendar.subscribe')}
          onPress={() => openCalendarSubscription(url)}
        />
        <ActionButton
          variant="outlined"
          icon={Copy}
          label={t('calendar.copy')}
          onPress={() => void copyLink()}
        />
      </Card>
      <FullBleed>
        <CalendarLinkRevocation />
      </FullBleed>
    </ScrollContent>
  );
}
