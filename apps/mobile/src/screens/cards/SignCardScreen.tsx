import { gutter } from '@hansojeol/design/tokens';
import { useMutation } from '@tanstack/react-query';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { PushedScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useAppDispatch } from '../../hooks/useStore';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import type { ScreenProps } from '../../navigation/routes';
import { signCard } from '../../store/actions/signatures';
import { Pad } from './signature/Pad';
import type { Stroke } from './signature/strokePath';
import { usePngExport } from './signature/usePngExport';
import { useCardFace } from './useCardFace';

export function SignCardScreen({ route }: ScreenProps<'SignCard'>) {
  const { cardId } = route.params;
  const dispatch = useAppDispatch();
  const face = useCardFace(cardId);
  const { width, height } = useWindowDimensions();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const { canvas, toPng } = usePngExport(strokes);
  const { leave, question } = useUnsavedGuard(strokes.length > 0);
  const saving = useMutation({
    mutationFn: async () => dispatch(signCard(cardId, await toPng())),
    onSuccess: leave,
  });

  return (
    <PushedScreen title="사인하기">
      {canvas}
      <View className="flex-1 items-center justify-center gap-3 px-4">
        <Text tone="muted" className="text-center">
          {face?.signature
            ? '저장하면 이전 사인은 지워져요.'
            : '손가락으로 나만의 사인을 남겨 보세요.'}
        </Text>
        <Pad
          side={Math.min(width - 2 * gutter, height / 2)}
          artwork={face?.artwork ?? null}
          strokes={strokes}
          onStroke={stroke => setStrokes(drawn => [...drawn, stroke])}
        />
        <View className="flex-row gap-8">
          <TextButton
            glyph={Undo2}
            label="한 획 지우기"
            onPress={() => setStrokes(strokes.slice(0, -1))}
          />
          <TextButton glyph={Eraser} label="모두 지우기" onPress={() => setStrokes([])} />
        </View>
      </View>
      <View className="gap-2 p-4">
        {saving.isError && (
          <InlineError message="사인을 저장하지 못했어요. 저장 공간을 확인하고 다시 시도해 주세요." />
        )}
        <Button
          label="저장하기"
          disabled={strokes.length === 0}
          isBusy={saving.isPending}
          onPress={saving.mutate}
        />
      </View>
      {question}
    </PushedScreen>
  );
}
