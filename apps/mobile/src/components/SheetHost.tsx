import { omit } from 'es-toolkit/object';
import { createContext, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SheetView, type SheetContent } from './SheetView';

interface SheetRegistry {
  setSheet(id: string, content: SheetContent): void;
  removeSheet(id: string): void;
}

export const SheetRegistryContext = createContext<SheetRegistry | null>(null);

/**
 * Shows the latest registered `Sheet` above `children`. Mounting a bottom sheet takes longer than
 * a tap may, so one stays mounted and only its content changes.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetsById, setSheetsById] = useState<Record<string, SheetContent>>({});
  const topSheet = Object.values(sheetsById).at(-1);
  const isPastFirstRender = useDeferredValue(true, false);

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
        importantForAccessibility={topSheet ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
      {isPastFirstRender && <SheetView content={topSheet} />}
    </SheetRegistryContext>
  );
}
