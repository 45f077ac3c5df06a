import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/lib/navigation';

import { EmptyPlaceholder } from './EmptyPlaceholder';

export function NotFoundPlaceholder({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyPlaceholder
      icon={SearchX}
      title={title ?? t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('notFound.action'), onPress: goBack }}
    />
  );
}
