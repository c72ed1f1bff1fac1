import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useId, useLayoutEffect } from 'react';
import { useBackButton } from '../hooks/useBackButton';
import { hideNotice } from './notify';
import { SheetRegistryContext } from './SheetHost';
import type { SheetContent } from './SheetView';

/** The `topInset` of the sheets below it. Nothing may cover the video player. */
export const SheetTopInsetContext = createContext(0);

type Props = Omit<SheetContent, 'topInset'>;

function RegisteredSheet(props: Props) {
  const id = useId();
  const registry = use(SheetRegistryContext);
  const topInset = use(SheetTopInsetContext);
  if (!registry) throw new Error('Sheet must be rendered inside SheetHost.');

  useLayoutEffect(
    () => registry.setSheet(id, { ...props, topInset }),
    [registry, id, props, topInset],
  );
  useLayoutEffect(() => () => registry.removeSheet(id), [registry, id]);
  // An earlier notice would cover the sheet and appear to describe its content.
  useEffect(hideNotice, []);
  useBackButton(props.onClose);
  return null;
}

/**
 * Open for as long as it is rendered. Sheets are drawn above the whole navigator, so one is
 * hidden while another screen covers its own.
 */
export function Sheet(props: Props) {
  const isScreenFocused = useIsFocused();
  return isScreenFocused ? <RegisteredSheet {...props} /> : null;
}
