import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AccentCard } from '@/components/AccentCard';
import { Divider } from '@/components/Divider';
import { SPACING } from '@/constants/theme';
import type { RuleSettings } from '@/domain/control/rules/types';
import type { GreenhouseControls } from '@/features/equipment/greenhouseControls';

import { RuleSentence } from '../RuleSentence';

interface SentenceCardProps {
  settings: RuleSettings;
  controls: GreenhouseControls;
  /** The preview under the sentence. */
  children: ReactNode;
}

export function SentenceCard({ children, ...sentenceProps }: SentenceCardProps): ReactElement {
  return (
    <AccentCard tone="primary" style={styles.card}>
      <RuleSentence {...sentenceProps} />
      <Divider />
      {children}
    </AccentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md, paddingRight: SPACING.lg },
});
