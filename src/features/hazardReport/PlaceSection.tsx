import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section, TextField } from '../../components/ui';
import { PlacePicker } from './PlacePicker';
import type { HazardForm } from './useHazardForm';

const MAX_PLACE_NAME_LENGTH = 200;

export function PlaceSection({ form }: { form: HazardForm }): ReactElement {
  const { t } = useTranslation();
  const { values, changeValues } = form;
  return (
    <Section title={t('hazardReport.place.section')}>
      <PlacePicker position={values.position} onChange={(position) => changeValues({ position })} />
      <Card>
        <TextField
          label={t('hazardReport.place.name')}
          placeholder={t('hazardReport.place.namePlaceholder')}
          value={values.placeName}
          onChangeText={(placeName) => changeValues({ placeName })}
          maxLength={MAX_PLACE_NAME_LENGTH}
          enterKeyHint="done"
        />
      </Card>
    </Section>
  );
}
