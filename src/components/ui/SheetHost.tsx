import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { Column } from './Layout';

const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders sheets above `children`, and keeps screen readers inside an open sheet. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        {/* Without collapsable={false}, each change of aria-hidden reparents the native stack. */}
        <Column isFlexible collapsable={false} aria-hidden={openSheetCount > 0}>
          {children}
        </Column>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}

export function useSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}
