import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { OptionList } from '@/components/OptionList';
import { toggleValue } from '@/components/options';
import { SPACING } from '@/constants/theme';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { MAX_COMPARED_GREENHOUSES, MIN_COMPARED_GREENHOUSES } from '@/domain/history/comparison';

const COUNT_LIMITS = { min: MIN_COMPARED_GREENHOUSES, max: MAX_COMPARED_GREENHOUSES };

interface GreenhousePickerProps {
  greenhouses: readonly Greenhouse[];
  selectedIds: string[];
  onChange: (greenhouseIds: string[]) => void;
}

export function GreenhousePicker({
  greenhouses,
  selectedIds,
  onChange,
}: GreenhousePickerProps): ReactElement {
  const { t } = useTranslation();
  // A draft may hold too few greenhouses while one is swapped. It is null while the dialog is closed.
  const [draftIds, setDraftIds] = useState<string[] | null>(null);
  const canAdd = selectedIds.length < Math.min(greenhouses.length, COUNT_LIMITS.max);
  const closeDialog = (): void => setDraftIds(null);

  function applyDraft(greenhouseIds: string[]): void {
    closeDialog();
    onChange(greenhouseIds);
  }

  return (
    <>
      <Button
        label={t(canAdd ? 'compare.addOrChangeGreenhouses' : 'compare.changeGreenhouses')}
        icon={canAdd ? 'add' : 'swap-horizontal'}
        variant="text"
        compact
        onPress={() => setDraftIds(selectedIds)}
        style={styles.button}
      />
      {draftIds && (
        <Dialog
          visible
          title={t('compare.chooseGreenhouses', COUNT_LIMITS)}
          onDismiss={closeDialog}
          scrollable={false}
          actions={[
            { label: t('common.cancel'), variant: 'outline', onPress: closeDialog },
            {
              label: t('common.done'),
              disabled: draftIds.length < COUNT_LIMITS.min,
              onPress: () => applyDraft(draftIds),
            },
          ]}
        >
          <OptionList
            multiple
            options={greenhouses.map(({ id, name }) => ({
              value: id,
              label: name,
              disabled: draftIds.length >= COUNT_LIMITS.max && !draftIds.includes(id),
            }))}
            selectedValues={draftIds}
            onSelect={(id) => setDraftIds(toggleValue(draftIds, id))}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: -SPACING.md },
});
