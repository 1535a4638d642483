import { checkText, LIMITS } from '@receipt-splitting/core';
import { useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { PillButton, TextField } from '@/components/common';
import { errorText } from '@/i18n';

interface NameFormProps {
  label: string;
  hint: string;
  action: string;
  busy: boolean;
  onName: (name: string) => void;
}

/** Without the form libraries, which the web build's first load does not carry. */
export function NameForm({ label, hint, action, busy, onName }: NameFormProps): ReactElement {
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const name = checkText(typed, LIMITS.displayName);
  function submit(): void {
    setSubmitted(true);
    if (!name.ok) field.current?.focus();
    else if (!busy) onName(name.text);
  }
  return (
    <View className="gap-4">
      <TextField
        ref={field}
        label={label}
        hint={hint}
        error={submitted && !name.ok ? errorText(name) : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="go"
      />
      <PillButton label={action} loading={busy} onPress={submit} />
    </View>
  );
}
