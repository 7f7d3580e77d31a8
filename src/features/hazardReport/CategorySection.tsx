import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceItem, ListGroup, Section, type IconName } from '../../components/ui';
import { HAZARD_CATEGORIES, type HazardCategory } from './hazardMessage';
import type { HazardForm } from './useHazardForm';

const ICONS: Record<HazardCategory, IconName> = {
  closePasses: 'car-outline',
  cycleLane: 'bicycle-outline',
  parking: 'ban-outline',
  junction: 'git-merge-outline',
  surface: 'construct-outline',
  visibility: 'eye-outline',
  other: 'ellipsis-horizontal',
};

export function CategorySection({ form }: { form: HazardForm }): ReactElement {
  const { t } = useTranslation();
  const title = t('hazardReport.category.section');
  return (
    <Section title={title}>
      <ListGroup role="radiogroup" aria-label={title}>
        {HAZARD_CATEGORIES.map((category) => (
          <ChoiceItem
            key={category}
            role="radio"
            icon={ICONS[category]}
            title={t(`hazardReport.categories.${category}`)}
            isChecked={form.values.category === category}
            onPress={() => form.changeValues({ category })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
