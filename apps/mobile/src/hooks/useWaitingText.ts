import { selectWaitingCount } from '../store/selectors/words';
import { useScreenSelector } from './useStore';

/** Says how many new words the daily goal is holding back, if any. */
export function useWaitingText() {
  const waiting = useScreenSelector(selectWaitingCount);
  return waiting > 0 ? `하루 목표를 넘는 새 단어 ${waiting}개는 내일부터 나와요.` : undefined;
}
