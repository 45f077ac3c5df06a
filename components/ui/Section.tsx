import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Column, Row } from './Flex';

interface SectionProps {
  title: string;
  /** Shown at the right of the title. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** Content under a bold heading. */
export function Section({ title, trailing, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}
