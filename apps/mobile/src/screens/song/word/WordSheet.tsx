import type { SongDetail, Token } from '@hansojeol/study';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { LevelTag } from '../../../components/LevelTag';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsGuest } from '../../../store/selectors/account';
import { useIsMarked } from '../useMarking';
import { ReportMenu } from './ReportMenu';
import { WordNotes } from './WordNotes';

interface Props {
  song: SongDetail;
  token: Token;
  onToggle(): void;
  onClose(): void;
}

function DontKnow({ song, token, onToggle }: Omit<Props, 'onClose'>) {
  const isMarked = useIsMarked(song.id, token.lemma);
  const wording = isMarked
    ? ({ look: 'saved', glyph: Check, label: '몰라요 · 복습에 담았어요' } as const)
    : { glyph: Plus, label: '몰라요' };
  return <Button isOn={isMarked} onPress={onToggle} {...wording} />;
}

export function WordSheet({ song, token, onToggle, onClose }: Props) {
  const isGuest = useAppSelector(selectIsGuest);
  const [isReporting, setReporting] = useState(false);
  const { lemma, lemmaReading, meaningKo, jlpt } = token;
  if (isReporting) return <ReportMenu songId={song.id} lemma={lemma} onClose={onClose} />;

  return (
    <Sheet hidesTitle title="단어 풀이" onClose={onClose}>
      <View className="gap-4 px-5">
        <View className="flex-row items-start gap-2">
          <View className="flex-1 pt-1">
            {lemmaReading !== lemma && (
              <Text japanese tone="muted">
                {lemmaReading}
              </Text>
            )}
            <View className="flex-row flex-wrap items-center gap-x-2.5">
              <Text japanese role="heading" variant="display">
                {lemma}
              </Text>
              <LevelTag level={jlpt} />
            </View>
            <Text variant="title" className="mt-1.5">
              {meaningKo}
            </Text>
          </View>
          {!isGuest && (
            <TextButton
              glyph={Flag}
              label="오류 제보"
              tone="faint"
              onPress={() => setReporting(true)}
            />
          )}
        </View>
        <WordNotes song={song} token={token} />
        <DontKnow song={song} token={token} onToggle={onToggle} />
      </View>
    </Sheet>
  );
}
