import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Captions from 'lucide-react-native/icons/captions';
import Highlighter from 'lucide-react-native/icons/highlighter';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { LyricLookRows } from '../../components/LyricLookRows';
import { notify } from '../../components/notify';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { useFilter, useSetting } from '../../hooks/useStore';
import { useShowsTranslation } from './useShowsTranslation';

export const ReadingBar = memo(function ReadingBar() {
  const [showsTranslation, showTranslation] = useShowsTranslation();
  const [showsHangul, showHangul] = useSetting('showHangul');
  const [isQuick, setQuick] = useFilter('isQuickMarking');
  const [isAdjusting, setAdjusting] = useState(false);

  function toggleQuick() {
    setQuick(!isQuick);
    if (!isQuick) notify('이제 단어를 누르면 바로 복습에 담겨요.');
  }

  return (
    <View className="flex-row border-t border-outline">
      <TextButton
        isStacked
        glyph={Captions}
        label="번역"
        isOn={showsTranslation}
        onPress={() => showTranslation(!showsTranslation)}
      />
      <TextButton
        isStacked
        glyph={MicVocal}
        label="한글 발음"
        isOn={showsHangul}
        onPress={() => showHangul(!showsHangul)}
      />
      <TextButton
        isStacked
        glyph={Highlighter}
        label="바로 담기"
        isOn={isQuick}
        onPress={toggleQuick}
      />
      <TextButton
        isStacked
        glyph={ALargeSmall}
        label="보기 설정"
        onPress={() => setAdjusting(true)}
      />
      {isAdjusting && (
        <Sheet title="보기 설정" onClose={() => setAdjusting(false)}>
          <LyricLookRows />
        </Sheet>
      )}
    </View>
  );
});
