import { settingSchemas } from '@hansojeol/study';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState } from 'react';
import type { ReminderPermission } from '../device/reminders';
import { useServices } from '../hooks/useServices';
import { useAppSelector, useSetting } from '../hooks/useStore';
import { faultIn } from '../lib/faultIn';
import { timeText } from '../lib/korean';
import { Banner } from './Banner';
import { notifyFailure } from './notify';
import { Row, SwitchRow } from './Row';

const NOTICES: Partial<Record<ReminderPermission, string>> = {
  unasked: '이 휴대폰에서는 아직 알림을 허용하지 않았어요.',
  denied: '휴대폰 설정에서 알림이 꺼져 있어서 보낼 수 없어요.',
  inexact: '‘알람 및 리마인더’를 허용하지 않으면 알림이 늦을 수 있어요.',
};

/** Read again on returning to the app, since it is changed in the system's settings. */
function usePermission() {
  const { reminders } = useServices();
  const isForeground = useAppSelector(state => state.status.isForeground);
  const [permission, setPermission] = useState<ReminderPermission>();
  useEffect(() => {
    if (isForeground) reminders.permission().then(setPermission, notifyFailure);
  }, [reminders, isForeground]);

  const request = () => reminders.requestPermission().then(setPermission, notifyFailure);
  const openSettings = () => reminders.openSettings().catch(notifyFailure);
  return { permission, request, openSettings };
}

export function ReminderRows() {
  const { TimePicker } = useServices();
  const [isOn, setOn] = useSetting('reminderEnabled');
  const [time, setTime] = useSetting('reminderTime');
  const [isPicking, setPicking] = useState(false);
  const [fault, setFault] = useState<string>();
  const { permission, request, openSettings } = usePermission();
  const notice = isOn && permission ? NOTICES[permission] : undefined;
  const remedy =
    permission === 'unasked'
      ? { label: '허용하기', onPress: request }
      : { label: '설정 열기', onPress: openSettings };

  function toggle(next: boolean) {
    setOn(next);
    if (next) void request();
  }

  function pick(picked: string) {
    const problem = faultIn(settingSchemas.reminderTime, picked);
    setPicking(false);
    setFault(problem);
    if (!problem) setTime(picked);
  }

  return (
    <>
      <SwitchRow
        title="복습 알림"
        caption="복습이 있는데 아직 공부하지 않은 날에만 와요."
        isOn={isOn}
        onChange={toggle}
      />
      {isOn && (
        <Row
          title="알림 시간"
          caption={fault}
          isDanger={Boolean(fault)}
          value={timeText(time)}
          onPress={() => setPicking(true)}
        />
      )}
      {notice !== undefined && <Banner glyph={BellOff} message={notice} action={remedy} />}
      <TimePicker isOpen={isPicking} time={time} onPick={pick} onCancel={() => setPicking(false)} />
    </>
  );
}
