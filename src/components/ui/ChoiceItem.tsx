import type { ReactElement } from 'react';

import { sizes } from '../../theme';
import { Icon, type IconName } from './Icon';
import { ListItem, type ListItemProps } from './ListItem';

const INDICATORS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} satisfies Record<string, Record<string, IconName>>;

interface ChoiceItemProps extends Pick<
  ListItemProps,
  'title' | 'subtitle' | 'icon' | 'isDisabled'
> {
  role: keyof typeof INDICATORS;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceItem({ role, isChecked, ...itemProps }: ChoiceItemProps): ReactElement {
  return (
    <ListItem
      {...itemProps}
      role={role}
      aria-checked={isChecked}
      trailing={
        <Icon
          name={INDICATORS[role][isChecked ? 'checked' : 'unchecked']}
          color={isChecked ? 'primary' : 'controlOutline'}
          size={sizes.iconLarge}
        />
      }
    />
  );
}
