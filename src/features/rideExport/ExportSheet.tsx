import type { ReactElement } from 'react';

import { Sheet, type SheetProps } from '../../components/ui/Sheet';
import type { RideExportMutation } from '../../hooks/useRideExport';

interface ExportSheetProps extends Omit<SheetProps, 'isDismissible'> {
  mutation: RideExportMutation;
}

/** Stays open while the export runs, and forgets its error when it closes. */
export function ExportSheet({ mutation, onClose, ...sheetProps }: ExportSheetProps): ReactElement {
  function handleClose(): void {
    mutation.reset();
    onClose();
  }

  return <Sheet {...sheetProps} onClose={handleClose} isDismissible={!mutation.isPending} />;
}
