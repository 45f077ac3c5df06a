import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Row } from '@/components/ui/Flex';
import type { ListingSummary } from '@/lib/api/schema';
import { getListingHref } from '@/lib/listing/routes';
import { createThemedStyles } from '@/lib/theme';

const LINKS = [
  { subroute: 'showings', icon: CalendarCheck },
  { subroute: 'activity', icon: ChartColumn },
  { subroute: 'manage', icon: Settings2 },
] as const;

interface OwnListingLinksProps {
  listing: Pick<ListingSummary, 'mlsNumber' | 'address'>;
}

/** The footer of a card whose listing the agent manages. */
export function OwnListingLinks({ listing }: OwnListingLinksProps): ReactElement {
  const { t } = useTranslation('listing');
  const styles = useStyles();

  return (
    <Row wrap gap="xs" style={styles.footer}>
      {LINKS.map(({ subroute, icon }) => (
        <ActionButton
          key={subroute}
          variant="text"
          isCompact
          icon={icon}
          label={t(`actions.${subroute}`)}
          aria-label={`${t(`actions.${subroute}`)}, ${listing.address}`}
          onPress={() => router.navigate(getListingHref(listing.mlsNumber, subroute))}
          style={styles.link}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.divider },
  link: { flexGrow: 1 },
}));
