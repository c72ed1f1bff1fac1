import { GRADE_LOOKS } from '@hansojeol/design/card';
import { eligibleLemmas, JLPT_LEVELS, type SongDetail } from '@hansojeol/study';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Choice } from '../../components/Choice';
import { ComprehensionBar } from '../../components/ComprehensionBar';
import { Emblem } from '../../components/Emblem';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useComprehension } from '../../hooks/useComprehension';
import { useAppSelector, useFilter } from '../../hooks/useStore';
import { percentText } from '../../lib/korean';
import { SongHeading } from './SongHeading';

const LEVELS = [
  { value: null, label: '전체' },
  ...JLPT_LEVELS.filter(level => level !== 'none').map(level => ({ value: level, label: level })),
];

function Understanding({ song }: { song: SongDetail }) {
  const { navigate } = useNavigation();
  const comprehension = useComprehension(useMemo(() => eligibleLemmas(song.lines), [song]));
  const isStarted = useAppSelector(state => state.study.tables.study.has(song.id));
  const { percent, grade } = comprehension;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="statement">이해도 {percentText(percent)}</Text>
        <View className="grow flex-row items-center gap-1">
          {isStarted && grade && (
            <>
              <Emblem grade={grade} size={22} />
              <Text aria-hidden variant="label" tone="muted">
                {GRADE_LOOKS[grade].name}
              </Text>
            </>
          )}
        </View>
        <TextButton
          glyph={ListChecks}
          label="단어 목록"
          onPress={() => navigate('SongWords', { songId: song.id })}
        />
      </View>
      <ComprehensionBar
        comprehension={comprehension}
        prompt={isStarted ? undefined : '모르는 단어를 눌러서 복습에 담아 보세요.'}
      />
    </View>
  );
}

export const SongOverview = memo(function SongOverview({ song }: { song: SongDetail }) {
  const [level, setLevel] = useFilter('level');
  return (
    <View className="border-b border-quiet">
      <SongHeading song={song} />
      <View className="gap-1.5 px-4 py-2">
        <Understanding song={song} />
        <Choice
          look="pills"
          label="강조할 JLPT 급수"
          options={LEVELS}
          value={level}
          onChange={setLevel}
        />
      </View>
    </View>
  );
});
