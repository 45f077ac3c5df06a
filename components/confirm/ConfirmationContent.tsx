import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACING } from '@/constants/theme';
import { dialPhone } from '@/lib/links';

interface ConfirmationContentProps {
  listingAgentPhone?: string;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** The scrolling body of Occupant confirm, which ends with a way to call the listing agent. */
export function ConfirmationContent({
  listingAgentPhone,
  onRefresh,
  children,
}: ConfirmationContentProps): ReactElement {
  const { t } = useTranslation('confirm');
  return (
    <ScrollContent onRefresh={onRefresh} contentContainerStyle={styles.content}>
      {children}
      {listingAgentPhone ? (
        <Row wrap justify="center" style={styles.footnote}>
          <AppText variant="detail" color="textTertiary" align="center">
            {t('footnote')}
          </AppText>
          <ActionButton
            isCompact
            variant="text"
            label={t('callAgent')}
            onPress={() => dialPhone(listingAgentPhone)}
          />
        </Row>
      ) : null}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.md, paddingHorizontal: SPACING.xxl },
  footnote: { gap: 0 },
});
