import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChoiceBinding } from '@/components/form/fieldBindings';
import { SelectField } from '@/components/form/SelectField';
import type { Equipment } from '@/domain/control/equipment/types';

/** Belongs in a `form.AppField`. */
export function EquipmentSelectField({
  equipmentList,
}: {
  equipmentList: Equipment[];
}): ReactElement {
  const { t } = useTranslation();
  const binding = useChoiceBinding<string>();
  const options = equipmentList.map(({ id, name, kind }) => ({
    value: id,
    label: name,
    description: t(`common.equipmentKinds.${kind}`),
  }));
  return <SelectField {...binding} label={t('rules.editor.equipment')} options={options} />;
}
