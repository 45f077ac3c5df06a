import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivityReport } from '@/components/activity/ActivityReport';
import { AgentContactCard } from '@/components/agent/AgentContactCard';
import { ChoiceChipRow } from '@/components/ui/ChoiceChip';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column } from '@/components/ui/Flex';
import type { QueryState } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useScreenInsets } from '@/components/ui/ScreenInsets';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { FloatingBackButton } from '@/components/ui/StackHeader';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { Portal } from '@/lib/api/schema';
import { formatViewLabel, isSellerView, type PortalView } from '@/lib/portal/views';
import { useIsOffline } from '@/lib/stores/connectivity';
import { selectLink } from '@/lib/stores/portalSelection';
import { useSessionUser } from '@/lib/stores/session';
import { createThemedStyles } from '@/lib/theme';

import { AccountButton } from './AccountButton';
import { BuyerSchedule } from './BuyerSchedule';
import { HERO_HEIGHT, PortalHero } from './PortalHero';

interface PortalHomeProps {
  query: QueryState<Portal>;
  views: PortalView[];
  selectedView: PortalView;
}

export function PortalHome({ query, views, selectedView }: PortalHomeProps): ReactElement {
  const { t } = useTranslation('portal');
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [isHeroVisible, setIsHeroVisible] = useState(true);
  const { linkId, agent } = selectedView;

  return (
    <Screen hasDarkTop={isHeroVisible}>
      <ScrollContent
        padding="none"
        onRefresh={query.refetch}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeroVisible(nativeEvent.contentOffset.y < HERO_HEIGHT / 2)
        }
      >
        <View>
          <PortalHero view={selectedView} />
          <HeroButton />
        </View>
        <Column gap="lg" style={styles.content}>
          {views.length > 1 && (
            <ChoiceChipRow
              label={t('switcher')}
              options={views.map((view) => ({
                value: view.linkId,
                label: formatViewLabel(view, views),
              }))}
              value={linkId}
              onChange={selectLink}
            />
          )}
          {!isOffline && <ErrorNotice error={query.error} onRetry={query.refetch} />}
          {isSellerView(selectedView) ? (
            <ActivityReport key={linkId} activity={selectedView.activity} />
          ) : (
            <BuyerSchedule key={linkId} view={selectedView} />
          )}
          <Section title={t('yourAgent')}>
            <AgentContactCard agent={agent} />
          </Section>
        </Column>
      </ScrollContent>
      {!isHeroVisible && <StatusBarBackdrop />}
    </Screen>
  );
}

/** An agent returns to Profile, which has the account settings. */
function HeroButton(): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  const isAgent = useSessionUser()?.role === 'agent';
  if (isAgent) return <FloatingBackButton />;
  return (
    <AccountButton
      variant="overlay"
      style={[styles.accountButton, { top: insets.top + SPACING.sm }]}
    />
  );
}

function StatusBarBackdrop(): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  return <View style={[styles.backdrop, { height: insets.top }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: SCREEN_MARGIN },
  accountButton: { position: 'absolute', right: SCREEN_MARGIN },
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, backgroundColor: colors.page },
}));
