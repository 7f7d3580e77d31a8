import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListItem, Sheet, type SheetVisibilityProps } from '../../components/ui';

interface RideMenuProps extends SheetVisibilityProps {
  onExport: () => void;
  onDelete: () => void;
}

export function RideMenu({ isOpen, onClose, onExport, onDelete }: RideMenuProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('rides.detail.menu')}>
      <ListGroup>
        <ListItem
          icon="share-outline"
          title={t('rideFiles.export.ride.title')}
          onPress={onExport}
        />
        <ListItem
          isDestructive
          icon="trash-outline"
          title={t('rides.detail.delete')}
          onPress={onDelete}
        />
      </ListGroup>
    </Sheet>
  );
}
