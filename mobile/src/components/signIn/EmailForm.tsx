import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@running-routes/core/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useCodeRequest } from '../../hooks/account';
import { failureMessage, useText } from '../../i18n';
import { colours } from '../../theme';
import { FormField } from '../forms/FormField';
import { Button, Notice, Text } from '../ui';

interface Props {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: Props): ReactElement {
  const text = useText();
  const codeRequest = useCodeRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const submit = handleSubmit(({ email }) =>
    codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) }),
  );
  return (
    <>
      <FormField
        control={control}
        name="email"
        label={text.signIn.email}
        placeholder={text.signIn.emailExample}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        // Back from the code, the address is what there is to change.
        autoFocus={initialEmail !== ''}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      {codeRequest.error && (
        <Notice tone="error" message={failureMessage(codeRequest.error, text)} />
      )}
      <Button label={text.signIn.sendCode} onPress={submit} busy={codeRequest.isPending} />
      <Text variant="small" centred colour={colours.mutedText}>
        {text.signIn.noPassword}
      </Text>
    </>
  );
}
