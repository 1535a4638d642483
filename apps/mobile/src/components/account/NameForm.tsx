import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema } from '@receipt-splitting/core/schemas';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { PillButton, TextField } from '@/components/common';

const formSchema = z.object({ name: displayNameSchema });

interface NameFormProps {
  label: string;
  hint: string;
  action: string;
  busy: boolean;
  onName: (name: string) => void;
}

export function NameForm({ label, hint, action, busy, onName }: NameFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submit = handleSubmit(({ name }) => {
    if (!busy) onName(name);
  });
  return (
    <View className="gap-4">
      <TextField
        ref={field.ref}
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submit()}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="go"
      />
      <PillButton label={action} loading={busy} onPress={submit} />
    </View>
  );
}
