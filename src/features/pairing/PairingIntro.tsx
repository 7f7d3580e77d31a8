import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitHero } from '../../components/devices/UnitHero';
import { ListGroup, ListItem } from '../../components/ui';

const STEPS = [
  { key: 'switchOn', icon: 'power' },
  { key: 'allow', icon: 'bluetooth' },
  { key: 'confirm', icon: 'lock-closed-outline' },
] as const;

/** Explains the two system prompts before they appear. */
export function PairingIntro(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <UnitHero title={t('devices.pairing.introTitle')} />
      <ListGroup>
        {STEPS.map(({ key, icon }) => (
          <ListItem
            key={key}
            icon={icon}
            title={t(`devices.pairing.steps.${key}`)}
            subtitle={t(`devices.pairing.steps.${key}Hint`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
