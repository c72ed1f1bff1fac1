import type { Settings } from '@hansojeol/study';
import { ScrollView } from 'react-native';
import type { Option } from '../../components/Choice';
import { LyricLookRows } from '../../components/LyricLookRows';
import { ReminderRows } from '../../components/ReminderRows';
import { ChoiceRow, Row, RowGroup, SwitchRow } from '../../components/Row';
import { PushedScreen } from '../../components/Screen';
import { useLegalPages } from '../../hooks/useLegalPages';
import { useAppSelector, useFilter, useSetting } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsGuest } from '../../store/selectors/account';
import { DeleteAccountRow, SignOutRow } from './LeavingRows';
import { ProfileStrip } from './ProfileStrip';
import { SyncRows } from './SyncRows';

const THEMES: Option<Settings['theme']>[] = [
  { value: 'system', label: '시스템' },
  { value: 'light', label: '밝게' },
  { value: 'dark', label: '어둡게' },
];

function DisplayRows() {
  const [showsTranslation, showTranslation] = useSetting('showTranslation');
  const [, setOverride] = useFilter('translationOverride');
  const [showsHangul, showHangul] = useSetting('showHangul');
  const [theme, setTheme] = useSetting('theme');

  function changeTranslation(shows: boolean) {
    showTranslation(shows);
    setOverride(null);
  }

  return (
    <>
      <SwitchRow title="번역 기본으로 보기" isOn={showsTranslation} onChange={changeTranslation} />
      <SwitchRow title="한글 발음 보기" isOn={showsHangul} onChange={showHangul} />
      <LyricLookRows />
      <ChoiceRow label="화면 테마" options={THEMES} value={theme} onChange={setTheme} />
    </>
  );
}

export function SettingsScreen({ navigation: { navigate } }: ScreenProps<'Settings'>) {
  const isLearner = !useAppSelector(selectIsGuest);
  const [dailyGoal] = useSetting('dailyGoal');
  const legalPages = useLegalPages();
  return (
    <PushedScreen title="설정">
      <ScrollView contentContainerClassName="pb-6">
        <ProfileStrip />
        {isLearner && (
          <RowGroup title="학습">
            <Row
              title="하루 목표"
              value={`새 단어 ${dailyGoal}개`}
              onPress={() => navigate('EditSetting', { name: 'dailyGoal' })}
            />
            <ReminderRows />
          </RowGroup>
        )}
        <RowGroup title="보기">
          <DisplayRows />
        </RowGroup>
        <RowGroup title="안내">
          {legalPages.map(({ title, open }) => (
            <Row key={title} title={title} onPress={open} />
          ))}
          <Row title="출처와 라이선스" onPress={() => navigate('Credits')} />
        </RowGroup>
        {isLearner && (
          <RowGroup title="계정">
            <SyncRows />
            <SignOutRow />
            <DeleteAccountRow />
          </RowGroup>
        )}
      </ScrollView>
    </PushedScreen>
  );
}
