import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Agent } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';
import { dialPhone } from '@/lib/links';

interface AgentContactCardProps {
  agent: Pick<Agent, 'name' | 'officeName' | 'phone'>;
  /** Shown before the office name, for example "Listing agent". */
  caption?: string;
  variant?: 'raised' | 'sunken';
}

/** An agent's name and office, with a call button if the phone number is known. */
export function AgentContactCard({ agent, caption, variant }: AgentContactCardProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { name, officeName, phone } = agent;

  return (
    <Card variant={variant}>
      <Row gap="md">
        <Avatar name={name} />
        <Column fill accessible>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="detail" color="textTertiary">
            {isNarrow
              ? [caption, officeName].filter(Boolean).join('\n')
              : joinDetails(caption, officeName)}
          </AppText>
        </Column>
        {phone ? (
          <IconButton
            icon={Phone}
            label={t('callNamed', { name })}
            onPress={() => dialPhone(phone)}
          />
        ) : null}
      </Row>
    </Card>
  );
}
