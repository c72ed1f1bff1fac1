import { omit } from 'es-toolkit/object';
import { createContext, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SheetView, type SheetContent } from './SheetView';

interface SheetRegistry {
  setSheet(id: string, content: SheetContent): void;
  removeSheet(id: string): void;
}

export const SheetRegistryContext = createContext<SheetRegistry | null>(null);

/** Counts the changes of `isOpen` from true to false. */
function useCloseCount(isOpen: boolean) {
  const [wasOpen, setWasOpen] = useState(isOpen);
  const [closeCount, setCloseCount] = useState(0);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (!isOpen) setCloseCount(closeCount + 1);
  }
  return closeCount;
}

/**
 * Shows the latest registered `Sheet` above `children`. Mounting a bottom sheet is slow, so the
 * next one is mounted in advance: in a deferred render, at start-up and after each close.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetsById, setSheetsById] = useState<Record<string, SheetContent>>({});
  const topSheet = Object.values(sheetsById).at(-1);
  const isOpen = topSheet !== undefined;
  const closeCount = useCloseCount(isOpen);
  const shouldPremount = useDeferredValue(closeCount, -1) === closeCount;

  const registry = useMemo<SheetRegistry>(
    () => ({
      setSheet: (id, content) => setSheetsById(sheets => ({ ...sheets, [id]: content })),
      removeSheet: id => setSheetsById(sheets => omit(sheets, [id])),
    }),
    [],
  );

  return (
    <SheetRegistryContext value={registry}>
      <View
        collapsable={false}
        importantForAccessibility={isOpen ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
      {(isOpen || shouldPremount) && <SheetView key={closeCount} content={topSheet} />}
    </SheetRegistryContext>
  );
}
