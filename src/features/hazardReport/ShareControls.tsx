import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormProblem } from '../../components/FormProblem';
import { Button } from '../../components/ui';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useShareHazardMessage } from '../../hooks/useHazardReport';
import type { HazardForm } from './useHazardForm';

/** The share sheet does not say whether the message was sent, so the rider ends with "Done". */
export function ShareControls({ form }: { form: HazardForm }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareMessage = useShareHazardMessage();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isDone, setIsDone] = useState(false);

  // An effect, so that the guard is off before the screen is removed.
  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  function shareReport(): void {
    setWasSubmitted(true);
    if (form.message) {
      shareMessage.mutate(form.message);
    }
  }

  return (
    <>
      {wasSubmitted && !form.message && (
        <FormProblem
          message={t(
            form.hasPlace ? 'hazardReport.category.missing' : 'hazardReport.place.missing',
          )}
        />
      )}
      <Button
        label={t('hazardReport.share')}
        icon="share-outline"
        isBusy={shareMessage.isPending}
        onPress={shareReport}
      />
      {shareMessage.isSuccess && (
        <Button label={t('common.done')} variant="text" onPress={() => setIsDone(true)} />
      )}
      <UnsavedChangesGuard hasChanges={form.hasTypedText && !isDone} />
    </>
  );
}
