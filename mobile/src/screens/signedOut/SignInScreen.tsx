import { LANGUAGES } from '@running-routes/core/contract';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PrivacyPolicyLink } from '../../components/PrivacyPolicyLink';
import { CodeForm } from '../../components/signIn/CodeForm';
import { EmailForm } from '../../components/signIn/EmailForm';
import { Welcome } from '../../components/signIn/Welcome';
import { ChipChoice } from '../../components/ui';
import { usePreferenceChange } from '../../hooks/account';
import { useActiveLanguage, useText } from '../../i18n';
import { colours, space } from '../../theme';

const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({ value, label: value.toUpperCase() }));

export function SignInScreen(): ReactElement {
  const text = useText();
  const language = useActiveLanguage();
  const preferenceChange = usePreferenceChange();
  const [{ email, codeSent }, setStep] = useState({ email: '', codeSent: false });
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <View style={styles.languages}>
            <ChipChoice
              label={text.signIn.language}
              choices={LANGUAGE_CHOICES}
              value={language}
              onChange={(locale) => preferenceChange.mutate({ locale })}
            />
          </View>
          <Welcome compact={codeSent} />
          <View style={styles.form}>
            {codeSent ? (
              <CodeForm email={email} onChangeAddress={() => setStep({ email, codeSent: false })} />
            ) : (
              <EmailForm
                initialEmail={email}
                onCodeSent={(sentTo) => setStep({ email: sentTo, codeSent: true })}
              />
            )}
            <PrivacyPolicyLink />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.signInPage },
  content: { gap: space.lg, padding: space.lg },
  languages: { alignSelf: 'flex-end' },
  form: { gap: space.md },
});
