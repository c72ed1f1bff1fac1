import { useMemo } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { TimePickerProps } from '../device/services';
import { clockTimeOf, twoDigits } from '../lib/clockTime';

export function SystemTimePicker({ isOpen, time, onPick, onCancel }: TimePickerProps) {
  const date = useMemo(() => {
    const { hour, minute } = clockTimeOf(time);
    return new Date(new Date().setHours(hour, minute));
  }, [time]);

  return (
    <DateTimePickerModal
      isVisible={isOpen}
      mode="time"
      locale="ko_KR"
      date={date}
      confirmTextIOS="확인"
      cancelTextIOS="취소"
      onConfirm={picked =>
        onPick(`${twoDigits(picked.getHours())}:${twoDigits(picked.getMinutes())}`)
      }
      onCancel={onCancel}
    />
  );
}
