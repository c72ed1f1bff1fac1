import type { Settings } from '@hansojeol/study';
import { useSetting } from '../hooks/useStore';
import type { Option } from './Choice';
import { ChoiceRow, SwitchRow } from './Row';

const FURIGANA: Option<Settings['furigana']>[] = [
  { value: 'all', label: '모든 단어' },
  { value: 'learning', label: '배우는 단어만' },
  { value: 'off', label: '끄기' },
];

export function LyricLookRows() {
  const [furigana, setFurigana] = useSetting('furigana');
  const [isLarge, setLarge] = useSetting('largeLyrics');
  return (
    <>
      <ChoiceRow label="후리가나" options={FURIGANA} value={furigana} onChange={setFurigana} />
      <SwitchRow title="가사 크게 보기" isOn={isLarge} onChange={setLarge} />
    </>
  );
}
