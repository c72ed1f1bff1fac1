import { ScrollView } from 'react-native';
import { openLink } from '../../components/openLink';
import { Row, RowGroup } from '../../components/Row';
import { PushedScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { CREDITS } from './credits';

export function CreditsScreen() {
  return (
    <PushedScreen title="출처와 라이선스">
      <ScrollView contentContainerClassName="pb-6">
        <Text tone="muted" className="px-4 pt-5">
          단어의 뜻과 급수, 한자의 훈음은 AI 모델이 작성했어요. JLPT에는 공식 단어 목록이 없어서
          급수는 추정치예요. 틀린 곳은 단어 풀이의 ‘오류 제보’로 알려 주세요.
        </Text>
        {Object.entries(CREDITS).map(([group, credits]) => (
          <RowGroup key={group} title={group}>
            {credits.map(([title, caption, url]) => (
              <Row key={title} title={title} caption={caption} onPress={() => openLink(url)} />
            ))}
          </RowGroup>
        ))}
      </ScrollView>
    </PushedScreen>
  );
}
