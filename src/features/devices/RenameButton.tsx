import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Sheet, TextField } from '../../components/ui';
import { isValidDeviceName, MAX_DEVICE_NAME_LENGTH } from '../../domain/devices';
import type { Device } from '../../domain/types';
import { useRenameDevice } from '../../hooks/useDevices';
import { useToasts } from '../../hooks/useToasts';

export function RenameButton({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const rename = useRenameDevice(device.id);
  const [isOpen, setIsOpen] = useState(false);
  const [name, setName] = useState(device.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isValid = isValidDeviceName(name);
  const closeSheet = (): void => setIsOpen(false);

  function openSheet(): void {
    setName(device.name);
    setHasSubmitted(false);
    setIsOpen(true);
  }

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (isValid) {
      rename.mutate(name, {
        onSuccess() {
          closeSheet();
          showSuccess(t('devices.rename.done'));
        },
      });
    }
  }

  return (
    <>
      <IconButton icon="create-outline" label={t('devices.rename.action')} onPress={openSheet} />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('devices.rename.title')}
        isDismissible={name === device.name}
      >
        <TextField
          isInSheet
          label={t('devices.rename.label')}
          hint={t('devices.rename.hint')}
          error={hasSubmitted && !isValid ? t('devices.rename.empty') : undefined}
          // Uncontrolled, because a sheet renders one frame late and would drop fast typing.
          defaultValue={device.name}
          onChangeText={setName}
          maxLength={MAX_DEVICE_NAME_LENGTH}
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={handleSubmit}
        />
        <Button label={t('common.save')} isBusy={rename.isPending} onPress={handleSubmit} />
        <Button label={t('common.cancel')} variant="secondary" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
