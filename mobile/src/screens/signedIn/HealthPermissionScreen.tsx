import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PrivacyPolicyLink } from '../../components/PrivacyPolicyLink';
import { Button, ButtonPair, Footer, Icon, Notice, Panel, Point, Text } from '../../components/ui';
import { config } from '../../config';
import { useAccessRequest, useSampleRefusal } from '../../hooks/workoutSync';
import { useText } from '../../i18n';
import { colours, kindColours, space } from '../../theme';

export function HealthPermissionScreen(): ReactElement {
  const text = useText().workouts.permission;
  const request = useAccessRequest();
  const refusal = useSampleRefusal();
  const asking = { onPress: request.mutate, busy: request.isPending };
  return (
    <SafeAreaView edges={['top']} style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.icon}>
          <Icon name="watch-outline" size={72} colour={kindColours.recorded.line} />
        </View>
        <Text role="heading" variant="title" centred>
          {text.title}
        </Text>
        <Text centred colour={colours.mutedText}>
          {text.message}
        </Text>
        <Panel>
          <Point icon="eye-outline">{text.promises.readOnly}</Point>
          <Point icon="phone-portrait-outline">{text.promises.onDevice}</Point>
          <Point icon="cloud-upload-outline">{text.promises.sharing}</Point>
        </Panel>
        {config.localMode && <Notice icon="flask-outline" message={text.samples} />}
        <PrivacyPolicyLink />
      </ScrollView>
      <Footer>
        {config.localMode ? (
          <ButtonPair
            secondary={{ label: text.refuse, onPress: refusal.mutate }}
            primary={{ label: text.allow, ...asking }}
          />
        ) : (
          // The choice itself is the phone's to offer: the App Store refuses an "Allow" here.
          <Button label={text.proceed} {...asking} />
        )}
      </Footer>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.gutter, padding: space.gutter },
  icon: { alignSelf: 'center' },
});
