import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/form/SelectField';
import { Notice } from '@/components/Notice';
import { createImportHook } from '@/hooks/createImportHook';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { getTimezoneCity } from '@/i18n/timezoneNames';

const useTimezoneOptionsModule = createImportHook(() => import('./timezoneOptions'));

interface TimezoneFieldProps {
  value: string;
  onChange: (timezone: string) => void;
}

export function TimezoneField({ value, onChange }: TimezoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const { locale, formatTime } = useFormatters();
  const now = useNow();
  const importState = useTimezoneOptionsModule();
  const listedOptions = useMemo(
    () => (importState.status === 'ready' ? importState.module.listTimezoneOptions(locale) : []),
    [importState, locale],
  );

  // The list omits `UTC` and aliases such as `Asia/Calcutta`, which a phone can report.
  const options = listedOptions.some((option) => option.value === value)
    ? listedOptions
    : [{ value, label: getTimezoneCity(value, locale) }, ...listedOptions];

  return (
    <>
      <SelectField
        label={t('greenhouses.form.timezone')}
        hint={t('greenhouses.form.timezoneHint', { time: formatTime(now, value) })}
        options={options}
        value={value}
        onChange={onChange}
      />
      {importState.status === 'error' && (
        <Notice
          kind="error"
          message={t('greenhouses.form.timezonesFailed')}
          action={{ label: t('common.retry'), onPress: importState.retry }}
        />
      )}
    </>
  );
}
