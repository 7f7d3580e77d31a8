import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem, Sheet } from '../../components/ui';
import { getChosenThresholdCm, isThresholdPending } from '../../domain/devices';
import type { Device } from '../../domain/types';
import { useSetThreshold } from '../../hooks/useDevices';
import { useFormatter } from '../../hooks/useFormatter';
import { useToasts } from '../../hooks/useToasts';
import { ThresholdForm } from './ThresholdForm';

export function ThresholdItem({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const { formatGap } = useFormatter();
  const { showSuccess } = useToasts();
  const setThreshold = useSetThreshold(device.id);
  const [isOpen, setIsOpen] = useState(false);
  const chosenCm = getChosenThresholdCm(device);
  const isWriting = setThreshold.isPending;
  const isPending = !isWriting && isThresholdPending(device);

  function getStatusText(): string | undefined {
    if (isWriting) {
      return t('devices.threshold.writing');
    }
    return isPending ? t('devices.threshold.pendingHint') : undefined;
  }

  /** The sheet closes at once, because an absent unit is noticed only after a timeout. */
  function handleSave(thresholdCm: number): void {
    setIsOpen(false);
    const threshold = formatGap(thresholdCm);
    setThreshold.mutate(thresholdCm, {
      onSuccess: (outcome) => showSuccess(t(`devices.threshold.outcome.${outcome}`, { threshold })),
    });
  }

  return (
    <>
      <ListItem
        icon={isPending ? 'time-outline' : 'resize-outline'}
        tone={isPending ? 'warning' : 'primary'}
        title={t('devices.threshold.action')}
        subtitle={getStatusText()}
        value={formatGap(chosenCm)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('devices.threshold.action')}
        message={t('devices.threshold.message')}
      >
        <ThresholdForm initialCm={chosenCm} onSave={handleSave} />
      </Sheet>
    </>
  );
}
