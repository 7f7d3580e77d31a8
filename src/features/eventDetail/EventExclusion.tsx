import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListItem } from '../../components/ui';
import type { RideEvent } from '../../domain/types';
import { useSetEventExcluded } from '../../hooks/useEvents';
import { useToasts } from '../../hooks/useToasts';

/** "Not an overtake", or the way back from it. */
export function EventExclusion({ event }: { event: RideEvent }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const { mutate, isPending } = useSetEventExcluded();

  function setExcluded(isExcluded: boolean): void {
    const message = t(
      isExcluded ? 'event.exclusion.excludedToast' : 'event.exclusion.restoredToast',
    );
    mutate({ eventId: event.id, isExcluded }, { onSuccess: () => showSuccess(message) });
  }

  return (
    <>
      <ListGroup>
        {event.isExcluded ? (
          <ListItem
            icon="remove-circle-outline"
            tone="warning"
            title={t('event.exclusion.excludedTitle')}
            subtitle={t('event.exclusion.excludedMessage')}
          />
        ) : (
          <ListItem
            icon="remove-circle-outline"
            tone="neutral"
            title={t('event.exclusion.exclude')}
            subtitle={t('event.exclusion.excludeHint')}
            isDisabled={isPending}
            onPress={() => setExcluded(true)}
          />
        )}
      </ListGroup>
      {event.isExcluded && (
        <Button
          label={t('event.exclusion.restore')}
          icon="arrow-undo-outline"
          isBusy={isPending}
          onPress={() => setExcluded(false)}
        />
      )}
    </>
  );
}
