import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useText } from '../../i18n';
import { colours } from '../../theme';
import { MessagePanel, TitleBar } from '../ui';

export function LockPanel(): ReactElement {
  const { common, discover } = useText();
  const navigation = useNavigation();
  return (
    <>
      <TitleBar title={common.tabs.Discover} />
      <ScrollView contentContainerStyle={styles.fill}>
        <MessagePanel
          icon="lock-closed"
          iconColour={colours.amber}
          title={discover.locked}
          message={discover.lockedMessage}
          actions={[
            {
              label: discover.uploadRun,
              icon: 'cloud-upload-outline',
              onPress: () => navigation.navigate('Tabs', { screen: 'MyRuns' }),
            },
            {
              label: discover.getPro,
              icon: 'sparkles',
              variant: 'pro',
              onPress: () => navigation.navigate('Pro'),
            },
          ]}
        />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
