import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LabeledProgress } from '../../components/progress/LabeledProgress';
import {
  Button,
  ChoiceItem,
  ConfirmationSheet,
  ListGroup,
  MessageView,
  Section,
  SymbolIllustration,
} from '../../components/ui';
import { useFormatter } from '../../hooks/useFormatter';
import { useRemoveClips } from '../../hooks/useStorage';
import { useToasts } from '../../hooks/useToasts';
import type { RemovableClips } from '../../services/deletion/storageService';

export function FreeUpSpaceSection({ options }: { options: RemovableClips[] }): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const { showSuccess } = useToasts();
  const removeClips = useRemoveClips();
  const [chosenAgeDays, setChosenAgeDays] = useState<number | null>();
  const [isConfirming, setIsConfirming] = useState(false);

  const availableOptions = options.filter((option) => option.count > 0);
  const selected =
    availableOptions.find((option) => option.minAgeDays === chosenAgeDays) ?? availableOptions[0];

  if (!selected) {
    return (
      <MessageView
        illustration={<SymbolIllustration icon="checkmark-done" tone="success" />}
        title={t('settings.storage.emptyTitle')}
        message={t('settings.storage.emptyMessage')}
      />
    );
  }

  const size = formatBytes(selected.sizeBytes);

  function handleRemoved(): void {
    setIsConfirming(false);
    showSuccess(t('settings.storage.freed', { size }));
  }

  return (
    <>
      <Section title={t('settings.storage.section')} footnote={t('settings.storage.footnote')}>
        <ListGroup role="radiogroup">
          {options.map(({ minAgeDays, count, sizeBytes }) => (
            <ChoiceItem
              key={minAgeDays ?? 'all'}
              role="radio"
              title={
                minAgeDays === null
                  ? t('settings.storage.all')
                  : t('settings.storage.olderThan', { count: minAgeDays })
              }
              subtitle={
                count === 0
                  ? t('settings.storage.noVideos')
                  : t('settings.storage.videoCount', { count, size: formatBytes(sizeBytes) })
              }
              isChecked={minAgeDays === selected.minAgeDays}
              isDisabled={count === 0}
              onPress={() => setChosenAgeDays(minAgeDays)}
            />
          ))}
        </ListGroup>
      </Section>
      <Button label={t('settings.storage.freeUp')} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('settings.storage.confirmTitle', { count: selected.count })}
        message={t('settings.storage.confirmMessage', { size })}
        confirmLabel={t('settings.storage.confirm')}
        isBusy={removeClips.isPending}
        onConfirm={() => removeClips.mutate(selected.minAgeDays, { onSuccess: handleRemoved })}
      >
        {removeClips.isPending && (
          <LabeledProgress label={t('settings.storage.progress')} progress={removeClips.progress} />
        )}
      </ConfirmationSheet>
    </>
  );
}
