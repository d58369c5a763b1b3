import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { FieldCard } from '@/components/form/FieldCard';
import { withForm } from '@/components/form/useAppForm';
import { buildNameOptions } from '@/components/options';
import { EQUIPMENT_KINDS, type Equipment } from '@/domain/control/equipment/types';
import type { Device } from '@/domain/devices/types';

import { ChannelPicker } from './ChannelPicker';
import { EMPTY_EQUIPMENT_SETTINGS, findFreeChannel } from './equipmentFormValues';

export const EquipmentFields = withForm({
  defaultValues: EMPTY_EQUIPMENT_SETTINGS,
  props: {} as { devices: Device[]; otherEquipment: Equipment[] },
  render: function Render({ form, devices, otherEquipment }) {
    const { t } = useTranslation();
    const kind = useSelector(form.store, ({ values }) => values.kind);
    const deviceId = useSelector(form.store, ({ values }) => values.deviceId);
    const kindOptions = EQUIPMENT_KINDS.map((value) => ({
      value,
      label: t(`common.equipmentKinds.${value}`),
    }));

    return (
      <>
        <Card>
          <form.AppField name="kind">
            {(field) => (
              <field.SegmentedControl label={t('equipment.form.kind')} options={kindOptions} />
            )}
          </form.AppField>
          <form.AppField name="name">
            {(field) => (
              <field.TextField
                label={t('common.name')}
                placeholder={t(`equipment.form.namePlaceholders.${kind}`)}
                autoComplete="off"
                returnKeyType="done"
              />
            )}
          </form.AppField>
        </Card>
        <FieldCard title={t('equipment.form.wiring')}>
          <form.AppField
            name="deviceId"
            listeners={{
              onChange: ({ value }) => {
                if (value !== deviceId) {
                  form.setFieldValue('channel', findFreeChannel(otherEquipment, value));
                }
              },
            }}
          >
            {(field) => (
              <field.SelectField
                label={t('equipment.form.device')}
                options={buildNameOptions(devices)}
              />
            )}
          </form.AppField>
          <form.AppField name="channel">
            {() => (
              <ChannelPicker
                deviceEquipment={otherEquipment.filter((other) => other.deviceId === deviceId)}
              />
            )}
          </form.AppField>
        </FieldCard>
      </>
    );
  },
});
