import { useFilter, useSetting } from '../../hooks/useStore';

/** The setting is the default. The reader's own switch overrides it until the app closes. */
export function useShowsTranslation() {
  const [byDefault] = useSetting('showTranslation');
  const [override, setOverride] = useFilter('translationOverride');
  return [
    override ?? byDefault,
    (shows: boolean) => setOverride(shows === byDefault ? null : shows),
  ] as const;
}
