import type { ReviewItem } from '@hansojeol/study';
import { notifyFailure } from '../../components/notify';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStore';
import { ankiFile } from '../../lib/ankiFile';
import { sightingsOf } from '../../store/actions/words';
import { selectDate } from '../../store/selectors/words';

export function useAnkiExport() {
  const { sharing } = useServices();
  const { dispatch, getState } = useAppStore();
  return (items: ReviewItem[]) => {
    const words = items.map(item => ({ ...item, snapshots: dispatch(sightingsOf(item)) }));
    sharing
      .shareFile(`hansojeol-${selectDate(getState())}.txt`, ankiFile(words))
      .catch(notifyFailure);
  };
}
