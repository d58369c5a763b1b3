import type { ReactElement } from 'react';

import { RowText } from './RowText';
import { Toggle, type ToggleProps } from './Toggle';

export interface ToggleRowProps extends Omit<ToggleProps, 'children'> {
  description?: string;
}

/** A toggle with a visible label. It has no horizontal padding, so it belongs in a padded card. */
export function ToggleRow({ description, ...toggleProps }: ToggleRowProps): ReactElement {
  return (
    <Toggle {...toggleProps}>
      <RowText title={toggleProps.label} subtitle={description} />
    </Toggle>
  );
}
