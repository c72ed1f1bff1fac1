import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../apps/mobile/src/components/Button';
import { Field } from '../../../apps/mobile/src/components/Field';
import { Sheet } from '../../../apps/mobile/src/components/Sheet';
import type { TimePickerProps } from '../../../apps/mobile/src/device/services';

export function TimeInput({ isOpen, time, onPick, onCancel }: TimePickerProps) {
  const [typed, setTyped] = useState(time);
  return (
    isOpen && (
      <Sheet title="알림 시간" onClose={onCancel}>
        <View className="gap-3 px-4">
          <Field label="시각 (HH:mm)" defaultValue={typed} onChangeText={setTyped} />
          <Button label="확인" onPress={() => onPick(typed)} />
        </View>
      </Sheet>
    )
  );
}
