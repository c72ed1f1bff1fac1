import { LEGAL_PAGES } from '@hansojeol/study';
import { openLink } from '../components/openLink';
import { useServices } from './useServices';

export function useLegalPages() {
  const { backend } = useServices();
  return Object.values(LEGAL_PAGES).map(({ title, path }) => ({
    title,
    open: () => openLink(backend.urlOf(path)),
  }));
}
