import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/form/SelectField';
import { Notice } from '@/components/Notice';
import type { Option } from '@/components/options';
import { getQueryData, LOADING_STATE, type QueryState } from '@/hooks/queries/queryState';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { getTimezoneCity } from '@/i18n/timezoneNames';
import { logError } from '@/platform/logError';

interface TimezoneFieldProps {
  value: string;
  onChange: (timezone: string) => void;
}

export function TimezoneField({ value, onChange }: TimezoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const { locale, formatTime } = useFormatters();
  const now = useNow();
  const [state, setState] = useState<QueryState<Option<string>[]>>(LOADING_STATE);

  useEffect(() => {
    if (state.status !== 'loading') return;
    import('./timezoneOptions').then(
      ({ listTimezoneOptions }) => setState({ status: 'ready', data: listTimezoneOptions(locale) }),
      (error) => {
        logError('import timezoneOptions', error);
        setState({ status: 'error', reason: 'unknown' });
      },
    );
  }, [locale, state.status]);

  // The list omits `UTC` and aliases such as `Asia/Calcutta`, which a phone can report.
  const listedOptions = getQueryData(state) ?? [];
  const options = listedOptions.some((option) => option.value === value)
    ? listedOptions
    : [{ value, label: getTimezoneCity(value, locale) }, ...listedOptions];

  return (
    <>
      <SelectField
        searchable
        label={t('greenhouses.form.timezone')}
        hint={t('greenhouses.form.timezoneHint', { time: formatTime(now, value) })}
        options={options}
        value={value}
        onChange={onChange}
      />
      {state.status === 'error' && (
        <Notice
          kind="error"
          message={t('greenhouses.form.timezonesFailed')}
          action={{ label: t('common.retry'), onPress: () => setState(LOADING_STATE) }}
        />
      )}
    </>
  );
}
