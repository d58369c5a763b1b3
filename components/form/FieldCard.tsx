import type { ReactElement, ReactNode } from 'react';

import { Card } from '../Card';
import { Text } from '../Text';

export function FieldCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="subheading" weight="bold">
        {title}
      </Text>
      {children}
    </Card>
  );
}
