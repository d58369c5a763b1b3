import type { ReactElement } from 'react';

import { Divider } from '@/components/Divider';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { useIsOnline } from '@/hooks/useIsOnline';

/** The last row of a section's card, with the divider above it. */
export function DeleteRow(rowProps: { title: string; onPress: () => void }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      <Divider inset />
      <ListRow
        {...rowProps}
        leading={<IconBadge icon="trash" tone="error" />}
        titleColor="error"
        disabled={!isOnline}
      />
    </>
  );
}
