import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckboxGroup, RadioGroup } from '@/components/form/ChoiceGroup';
import { buildNameOptions } from '@/components/options';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { ROLES } from '@/domain/permissions';

import { ACCESS_SCOPES, type AccessDraft } from './accessDraft';

const ASCENDING_ROLES = [...ROLES].reverse();

interface AccessFieldProps {
  value: AccessDraft;
  onChange: (value: AccessDraft) => void;
}

export function RoleField({ value, onChange }: AccessFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="subheading">{t('members.access.role')}</Text>
      <RadioGroup
        label={t('members.access.role')}
        options={ASCENDING_ROLES.map((role) => ({
          value: role,
          label: t(`common.roles.${role}`),
          description: t(`members.access.roleDescriptions.${role}`),
        }))}
        value={value.role}
        onChange={(role) => onChange({ ...value, role })}
      />
    </View>
  );
}

export function GreenhouseAccessField({
  value,
  onChange,
  greenhouses,
  error,
}: AccessFieldProps & { greenhouses: Greenhouse[]; error?: string }): ReactElement {
  const { t } = useTranslation();
  const isOwner = value.role === 'owner';
  const effectiveScope = isOwner ? 'all' : value.scope;
  return (
    <>
      <Text variant="subheading">{t('members.access.greenhouses')}</Text>
      <SegmentedControl
        label={t('members.access.scope')}
        options={ACCESS_SCOPES.map((scope) => ({
          value: scope,
          label: t(`members.access.scopes.${scope}`),
          disabled: scope === 'selected' && (isOwner || greenhouses.length === 0),
        }))}
        value={effectiveScope}
        onChange={(scope) => onChange({ ...value, scope })}
      />
      {effectiveScope === 'all' ? (
        <Text variant="caption" color="textSecondary">
          {t(isOwner ? 'members.access.ownerHint' : 'members.access.allHint')}
        </Text>
      ) : (
        <CheckboxGroup
          label={t('members.access.greenhouses')}
          options={buildNameOptions(greenhouses)}
          value={value.selectedIds}
          onChange={(selectedIds) => onChange({ ...value, selectedIds })}
          error={error}
        />
      )}
    </>
  );
}
