import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { DisclosureIcon } from '@/components/ui/DisclosureIcon';
import { Column, Row } from '@/components/ui/Flex';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useShareFeedbackMutation } from '@/hooks/useFeedback';
import type { Feedback } from '@/lib/api/schema';
import { useIsOperator } from '@/lib/stores/session';
import { createThemedStyles } from '@/lib/theme';

import { RatingBars } from './RatingBars';

interface FeedbackCardProps {
  feedback: Feedback;
  /** Shown below the showing agent's name. */
  caption?: string;
  onAuthorPress?: () => void;
}

/** One item as the listing agent sees it, with the switch that shares it. */
export function FeedbackCard({
  feedback,
  caption,
  onAuthorPress,
}: FeedbackCardProps): ReactElement {
  const { t } = useTranslation('feedback');
  const styles = useStyles();
  const isOperator = useIsOperator();
  const sharing = useShareFeedbackMutation(feedback.id);
  const { showingAgent, comments } = feedback;
  const { shared } = sharing.isPending && sharing.variables ? sharing.variables : feedback;
  const author = (
    <Row gap="md">
      <Avatar name={showingAgent.name} />
      <Column fill>
        <AppText variant="bodyStrong">{showingAgent.name}</AppText>
        <AppText variant="detail" color="textTertiary">
          {caption}
        </AppText>
      </Column>
      {onAuthorPress && <DisclosureIcon />}
    </Row>
  );

  return (
    <Card isFlush>
      <Column gap="md" style={styles.content}>
        {onAuthorPress ? <Touchable onPress={onAuthorPress}>{author}</Touchable> : author}
        <RatingBars ratings={feedback} />
        {comments !== '' && <AppText selectable>{t('comments.quoted', { comments })}</AppText>}
      </Column>
      <View style={styles.sharing}>
        <SwitchRow
          isWrite
          disabled={isOperator}
          label={t('sharing.label')}
          description={t(shared ? 'sharing.shared' : 'sharing.hidden')}
          value={shared}
          onChange={(isShared) => sharing.mutate({ shared: isShared })}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { padding: SPACING.lg, borderBottomWidth: 1, borderBottomColor: colors.divider },
  // The card clips the row's own divider.
  sharing: { marginBottom: -1 },
}));
