import { useState, type ReactElement } from 'react';
import { config } from '../../config';
import { useCodeRequest, useSignIn } from '../../hooks/account';
import { failureMessage, useActiveLanguage, useText } from '../../i18n';
import { colours } from '../../theme';
import { Button, Field, Input, Notice, showToast, Text } from '../ui';

const WHOLE_CODE = /^\s*(\d\s*){6}$/;

interface Props {
  email: string;
  onChangeAddress: () => void;
}

export function CodeForm({ email, onChangeAddress }: Props): ReactElement {
  const text = useText();
  const lang = useActiveLanguage();
  const [code, setCode] = useState('');
  const signIn = useSignIn();
  const codeRequest = useCodeRequest();
  const failure = signIn.error ?? codeRequest.error;

  // A code works once, so a second request on the heels of the first would be refused.
  const submit = (typed: string): void => {
    if (!signIn.isPending) signIn.mutate({ email, code: typed, lang });
  };
  const type = (typed: string): void => {
    setCode(typed);
    if (WHOLE_CODE.test(typed)) submit(typed);
  };
  const resend = (): void => {
    signIn.reset();
    setCode('');
    codeRequest.mutate(email, { onSuccess: () => showToast({ message: text.signIn.resent }) });
  };

  return (
    <>
      <Text colour={colours.mutedText}>{text.signIn.sentTo(email)}</Text>
      {config.localMode && <Notice message={text.signIn.localCode} />}
      <Field label={text.signIn.code} error={failure ? failureMessage(failure, text) : undefined}>
        <Input
          label={text.signIn.code}
          value={code}
          onChangeText={type}
          onSubmitEditing={() => submit(code)}
          invalid={signIn.isError}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </Field>
      <Button label={text.signIn.submit} onPress={() => submit(code)} busy={signIn.isPending} />
      <Button
        variant="link"
        label={text.signIn.resend}
        onPress={resend}
        busy={codeRequest.isPending}
      />
      <Button variant="link" label={text.signIn.otherAddress} onPress={onChangeAddress} />
    </>
  );
}
