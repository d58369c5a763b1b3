/* eslint-disable */
// @ts-nocheck
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AccentCard } from '@/components/AccentCard';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardGrid } from '@/components/CardGrid';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { CountBadge } from '@/components/CountBadge';
import { Divider } from '@/components/Divider';
import { DropdownPill } from '@/components/DropdownPill';
import { EmptyState } from '@/components/EmptyState';
import { EquipmentIcon } from '@/components/EquipmentIcon';
import { ErrorState } from '@/components/ErrorState';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { MetricValue } from '@/components/MetricValue';
import { Notice } from '@/components/Notice';
import { PatternBackground } from '@/components/PatternBackground';
import { Pill } from '@/components/Pill';
import { PillPicker } from '@/components/PillPicker';
import { PillRow } from '@/components/PillRow';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SkeletonList } from '@/components/SkeletonList';
import { StatusChip } from '@/components/StatusChip';
import { SwipeableRow } from '@/components/SwipeableRow';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { CopyField } from '@/components/form/CopyField';
import { useAppForm } from '@/components/form/useAppForm';
import { TextField } from '@/components/form/TextField';
import { PasswordField } from '@/components/form/PasswordField';
import { MetricIcon, METRIC_ICONS } from '@/components/MetricIcon';
import { METRIC_KEYS } from '@/domain/metrics';
import { getMetricInputRules, validateNumberInput } from '@/domain/numberInput';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';
const R = getMetricInputRules('airTempC');
const row = { flexDirection: 'row', gap: 8 };
const f1 = { flex: 1 };
const n = () => {};
export default function G() {
  const { p } = useLocalSearchParams();
  const { t } = useTranslation();
  const f = useFormatters();
  const { colors } = useTheme();
  const toast = useToast();
  const [m, setM] = useState('airTempC');
  const [on, setOn] = useState(true);
  const [s, setS] = useState('soil');
  const [d, setD] = useState(false);
  const mo = METRIC_KEYS.map((k) => ({
    value: k,
    label: f.getMetricName(k),
    icon: METRIC_ICONS[k].outline,
  }));
  const so = ['soil', 'hydroponic'].map((v) => ({
    value: v,
    label: t('common.greenhouseTypes.' + v),
  }));
  const form = useAppForm({
    defaultValues: {
      m: 'airTempC',
      s: 'soil',
      v: '32',
      h: '1,500',
      t: '18:00',
      d: '2027-01-09',
      on: false,
      r: 'viewer',
      c: ['lightLux'],
    },
  });
  if (p === '4')
    return (
      <PatternBackground>
        <View style={{ padding: 16, paddingTop: 70, gap: 16 }}>
          <View style={{ alignItems: 'center' }}>
            <Logo size={116} />
            <Text variant="display">Tonkla</Text>
          </View>
          <Card style={{ padding: 20 }}>
            <TextField label="Email" defaultValue="name@example.com" />
            <PasswordField label="Password" defaultValue="abcdefghij" />
            <Button label="Sign in" onPress={n} />
            <Button variant="outline" label="Create account" onPress={n} />
            <Button loading label={t('common.save')} onPress={n} />
            <Button disabled label={t('common.save')} onPress={n} />
            <Button variant="text" label="Sign in with the browser" onPress={n} />
          </Card>
          <SegmentedControl
            label="x"
            options={so}
            value={s}
            onChange={setS}
            style={{ width: 240, alignSelf: 'center' }}
          />
        </View>
      </PatternBackground>
    );
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={{ padding: 16, gap: 12 }}
    >
      {p === '1' && (
        <>
          <View style={row}>
            <Pill
              style={f1}
              shortcutColor="shortcutGreen"
              icon="git-compare"
              label="Compare"
              onPress={n}
            />
            <Pill
              style={f1}
              shortcutColor="shortcutOrange"
              icon="add-circle"
              label="Greenhouse"
              onPress={n}
            />
            <Pill
              style={f1}
              shortcutColor="shortcutBlue"
              icon="download"
              label="Export"
              onPress={() =>
                toast({
                  message: t('errors.offline'),
                  kind: 'error',
                  action: { label: t('common.retry'), onPress: n },
                })
              }
            />
          </View>
          <PillPicker label="Metric" options={mo} value={m} onChange={setM} />
          <CardGrid columnCount={2}>
            {[
              ['airTempC', -20, 'error'],
              ['lightLux', 200000, 'success'],
              ['soilMoisturePct', 42, 'warning'],
              ['soilPh', null, 'neutral'],
            ].map(([k, v, tone]) => (
              <AccentCard key={k} tone={tone} onPress={n}>
                <View style={{ flexDirection: 'row', gap: 4, alignItems: 'center' }}>
                  <MetricIcon metric={k} />
                  <Text variant="caption" color="textSecondary">
                    {f.getMetricName(k)}
                  </Text>
                </View>
                <MetricValue
                  size="large"
                  metric={k}
                  value={v}
                  color={tone === 'error' || tone === 'warning' ? tone : 'text'}
                />
              </AccentCard>
            ))}
          </CardGrid>
          <SectionHeader
            title="Equipment"
            action={{ label: t('common.add'), icon: 'add', onPress: () => setD(true) }}
          />
          <Card padded={false}>
            <ListRow
              leading={<EquipmentIcon kind="fan" isRunning={on} />}
              title={t('common.equipmentKinds.fan')}
              subtitle="On since 14:08 · above 32 °C"
              control={<Toggle label="Fan" value={on} onChange={setOn} />}
            />
            <View style={{ paddingHorizontal: 16, paddingBottom: 12 }}>
              <SegmentedControl label="Mode" options={so} value={s} onChange={setS} />
            </View>
            <Divider inset />
            <ListRow
              leading={<EquipmentIcon kind="pump" tone="primary" />}
              title={t('common.equipmentKinds.pump')}
              subtitle={f.formatAge(300000)}
              control={<Toggle label="Pump" pending value onChange={n} />}
            />
            <Divider inset />
            <ListRow
              leading={<EquipmentIcon kind="led" />}
              title={t('common.equipmentKinds.led')}
              control={<Toggle label="Led" value={false} onChange={n} />}
            />
            <Divider inset />
            <ListRow
              leading={<IconBadge icon="hardware-chip" />}
              title="North controller"
              subtitle="Farm-2.4G · Good (−58 dBm) µS"
              trailing={<StatusChip tone="success" label="Online" />}
              onPress={n}
            />
          </Card>
          <SwipeableRow
            action={{
              label: 'Acknowledge',
              icon: 'checkmark-done',
              onPress: () => toast({ message: 'acked' }),
            }}
          >
            <AccentCard tone="error" padded={false}>
              <ListRow
                leading={<Avatar name="เจ้าของ ไร่" />}
                title="Too hot: 34.6 °C"
                subtitle="Melon House · maximum is 34 °C"
                onPress={() => toast({ message: 'row pressed' })}
              />
            </AccentCard>
          </SwipeableRow>
          <PillRow>
            <DropdownPill
              label="Zone"
              searchable
              options={Array.from({ length: 400 }, (_, i) => ({
                value: i,
                label: 'Zone ' + i,
                description: 'UTC+7',
              }))}
              value={200}
              onChange={n}
            />
          </PillRow>
        </>
      )}
      {p === '2' && (
        <form.AppForm>
          <Card>
            <Text variant="subheading" weight="bold">
              When
            </Text>
            <form.AppField name="m">
              {(x) => <x.SelectField label="Metric" options={mo} />}
            </form.AppField>
            <form.AppField name="s">
              {(x) => <x.SegmentedControl label="Op" options={so} />}
            </form.AppField>
            <View style={row}>
              <form.AppField name="v">
                {(x) => (
                  <x.NumberField
                    style={f1}
                    label={f.getMetricName('soilMoisturePct')}
                    unit="°C"
                    rules={R}
                  />
                )}
              </form.AppField>
              <form.AppField
                name="h"
                validators={{ onChange: ({ value }) => validateNumberInput(value, R) }}
              >
                {(x) => <x.NumberField style={f1} label="Hysteresis" unit="°C" rules={R} />}
              </form.AppField>
            </View>
            <View style={row}>
              <form.AppField name="t">
                {(x) => <x.TimeField style={f1} label="From" />}
              </form.AppField>
              <form.AppField name="d">
                {(x) => <x.DateField style={f1} label="Date" />}
              </form.AppField>
            </View>
            <form.AppField name="on">
              {(x) => <x.ToggleRow label="Only for a set time" />}
            </form.AppField>
            <form.AppField name="r">
              {(x) => (
                <x.RadioGroup
                  label="Role"
                  options={['viewer', 'operator'].map((v) => ({
                    value: v,
                    label: t('common.roles.' + v),
                    description: 'Sees readings and alerts',
                  }))}
                />
              )}
            </form.AppField>
            <form.AppField name="c">
              {(x) => <x.CheckboxGroup label="M" options={mo.slice(1, 3)} />}
            </form.AppField>
            <CopyField label="Pairing code" value="K7M2-QX9P" prominent />
            <CopyField
              label="Server"
              value="http://127.0.0.1:5001/demo-tonkla/asia-southeast1/handleDeviceRequest"
            />
            <ProgressBar label="p" progress={0.4} />
          </Card>
          <form.SubmitButton label="Save rule" />
        </form.AppForm>
      )}
      {p === '3' && (
        <>
          <EmptyState
            title="Add your first greenhouse"
            message="Three steps to your first live reading."
          />
          <ErrorState message={t('errors.serverUnavailable')} onRetry={n} />
          <Notice
            kind="warning"
            message={t('errors.permissionDenied')}
            action={{ label: t('common.retry'), onPress: n }}
          />
          <SkeletonList rowCount={1} />
        </>
      )}
      <ConfirmDialog
        visible={d}
        destructive
        title="Delete Melon House?"
        message={t('errors.notFound')}
        confirmLabel={t('common.delete')}
        onConfirm={n}
        onDismiss={() => setD(false)}
      />
    </ScrollView>
  );
}
