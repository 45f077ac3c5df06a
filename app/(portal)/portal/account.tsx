import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppearanceItem } from '@/components/account/AppearanceItem';
import { SignOutItem } from '@/components/account/SignOutItem';
import { SupportItem } from '@/components/account/SupportItem';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Flex';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useSessionUser } from '@/lib/stores/session';

export default function ClientAccountScreen(): ReactElement {
  const { t } = useTranslation('portal');
  const user = useSessionUser();

  return (
    <Screen header={<StackHeader title={t('account.title')} />}>
      <ScrollContent padding="vertical">
        {user && (
          <Column accessible align="center" gap="md" style={styles.identity}>
            <Avatar name={user.name} size={80} />
            <Column>
              <AppText variant="subtitle" align="center">
                {user.name}
              </AppText>
              <AppText color="textTertiary" align="center">
                {user.email}
              </AppText>
            </Column>
          </Column>
        )}
        <ListSection>
          <AppearanceItem />
          <SupportItem />
        </ListSection>
        <ListSection>
          <SignOutItem />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { padding: SCREEN_MARGIN },
});
