import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { FullBleed } from '@/components/ui/FullBleed';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { useSheet } from '@/hooks/useSheet';
import { openExternalUrl } from '@/lib/links';

const CREDITS = [
  { key: 'postalCodes', url: 'https://www.geonames.org/' },
  { key: 'timeZones', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'font', url: 'https://github.com/tokotype/PlusJakartaSans' },
  { key: 'icons', url: 'https://lucide.dev/' },
] as const;

export function CreditsItem(): ReactElement {
  const { t } = useTranslation('profile');
  const sheet = useSheet();
  return (
    <>
      <ListItem icon={Info} label={t('credits.title')} onPress={sheet.open} />
      <ModalSheet {...sheet.props} title={t('credits.title')}>
        <AppText color="textSecondary">{t('credits.listings')}</AppText>
        <FullBleed>
          <ListSection>
            {CREDITS.map(({ key, url }) => (
              <ListItem
                key={key}
                role="link"
                label={t(`credits.${key}.label`)}
                description={t(`credits.${key}.description`)}
                trailing={<AppIcon icon={ExternalLink} size={18} color="textTertiary" />}
                onPress={() => openExternalUrl(url)}
              />
            ))}
          </ListSection>
        </FullBleed>
      </ModalSheet>
    </>
  );
}
