import type { SwitchCause } from '@/domain/control/commands/types';

import { formatCondition, getReleaseCondition, type TextContext } from './phrases';

/** A lower-case phrase that follows "On since 14:08" or "turned on". */
export function describeCause(context: TextContext, cause: SwitchCause): string {
  const { t } = context;
  switch (cause.kind) {
    case 'user':
      return t('rules.causes.user', { userName: cause.userName });
    case 'restore':
      return t('rules.causes.restore', { cause: describeCause(context, cause.originalCause) });
    case 'ruleTriggered':
    case 'ruleReleased': {
      const { kind, rule } = cause;
      if (rule.kind === 'schedule') return t('rules.causes.schedule');
      const condition = kind === 'ruleTriggered' ? rule : getReleaseCondition(rule);
      return t(`rules.causes.${condition.operator}`, formatCondition(context, condition));
    }
    case 'ruleTimerEnded':
      return t('rules.causes.timerEnded');
    default:
      return t(`rules.causes.${cause.kind}`);
  }
}
