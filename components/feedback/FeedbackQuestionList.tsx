import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { formatScale, MAX_COMMENT_LENGTH, QUESTIONS } from '@/lib/feedback/questions';
import { formatNumber } from '@/lib/format/number';

/** A read-only card of the questions that a showing agent answers. */
export function FeedbackQuestionList(): ReactElement {
  const { t } = useTranslation('feedback');
  const rows = [
    ...QUESTIONS.map((question) => ({
      title: t(`questions.${question}.title`),
      detail: formatScale(question),
    })),
    {
      title: t('comments.label'),
      detail: t('comments.limit', { limit: formatNumber(MAX_COMMENT_LENGTH) }),
    },
  ];

  return (
    <Card variant="sunken" gap="md">
      {rows.map(({ title, detail }) => (
        <Column key={title} accessible>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="detail" color="textTertiary">
            {detail}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}
