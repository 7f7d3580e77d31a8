import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChoiceItem, ListGroup, Section, TextField } from '../../components/ui';
import type { HazardForm } from './useHazardForm';

export function DetailsSection({ form }: { form: HazardForm }): ReactElement {
  const { t } = useTranslation();
  const { description, includesFigures } = form.values;
  return (
    <Section title={t('hazardReport.details.section')}>
      <Card>
        <TextField
          label={t('hazardReport.details.description')}
          placeholder={t('hazardReport.details.descriptionPlaceholder')}
          value={description}
          onChangeText={(text) => form.changeValues({ description: text })}
          multiline
        />
      </Card>
      {form.figures !== '' && (
        <ListGroup>
          <ChoiceItem
            role="checkbox"
            title={t('hazardReport.details.includeFigures')}
            subtitle={form.figures}
            isChecked={includesFigures}
            onPress={() => form.changeValues({ includesFigures: !includesFigures })}
          />
        </ListGroup>
      )}
    </Section>
  );
}
