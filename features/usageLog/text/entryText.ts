import type { LogAction, LogDetails, LogEntry } from '@/domain/usageLog/types';
import type { TextContext } from '@/features/rules/text/phrases';
import type { TranslationKey } from '@/i18n/createI18n';
import type { usageLog } from '@/i18n/en/usageLog';

type FieldKey = keyof typeof usageLog.fields;

/** Formatted values, in display order. A null or absent value is not set. */
export type FieldValues = Partial<Record<FieldKey, string | null>>;

export interface FieldChange {
  field: FieldKey;
  before: string | null;
  after: string | null;
}

export interface EntryText {
  sentenceKey: TranslationKey;
  /** The values of the sentence's placeholders other than `user` and `target`. */
  values?: Record<string, string>;
  changes?: FieldChange[];
  /** One line each. */
  notes?: string[];
}

export interface EntryTextContext extends TextContext {
  /** The reader's time zone. */
  timezone: string;
  /** The current names of devices and equipment, to which an entry's `detail` refers by ID. */
  namesById: ReadonlyMap<string, string>;
}

export type EntryDescribers<Action extends LogAction> = {
  [Key in Action]: (
    context: EntryTextContext,
    detail: LogDetails[Key],
    targetName: LogEntry['targetName'],
  ) => EntryText;
};

export function listChanges<Settings>(
  context: EntryTextContext,
  { before, after }: { before: Settings; after: Settings },
  formatFields: (context: EntryTextContext, settings: Settings) => FieldValues,
): FieldChange[] {
  const oldValues = formatFields(context, before);
  const newValues = formatFields(context, after);
  return (Object.keys({ ...oldValues, ...newValues }) as FieldKey[])
    .map((field) => ({ field, before: oldValues[field] ?? null, after: newValues[field] ?? null }))
    .filter((change) => change.before !== change.after);
}

export function getNameById({ t, namesById }: EntryTextContext, id: string): string {
  return namesById.get(id) ?? t('usageLog.values.removed');
}

export function formatEnabled({ t }: EntryTextContext, isEnabled: boolean): string {
  return t(isEnabled ? 'usageLog.values.enabled' : 'usageLog.values.disabled');
}
