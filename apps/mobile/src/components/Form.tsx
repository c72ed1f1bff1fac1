import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';

/** Keeps its fields and buttons within reach while the keyboard is open. */
export function Form({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-5 p-5">
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
