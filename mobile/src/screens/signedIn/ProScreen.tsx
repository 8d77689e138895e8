import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProOffer } from '../../components/pro/ProOffer';
import { TestOutcomeChoice } from '../../components/pro/TestOutcomeChoice';
import { Button, Icon, Notice, Panel, Point, showToast, SubPage, Text } from '../../components/ui';
import { config } from '../../config';
import { billing } from '../../device/billing';
import { useAccount } from '../../hooks/account';
import { useRestore } from '../../hooks/purchases';
import { useText } from '../../i18n';
import { colours, space } from '../../theme';

export function ProScreen(): ReactElement {
  const text = useText().pro;
  const { isPro } = useAccount();
  const restore = useRestore();
  const onSuccess = (isRestored: boolean): void =>
    showToast({ message: isRestored ? text.restored : text.nothingToRestore });
  const offer = billing ? <ProOffer store={billing} /> : <Notice message={text.phoneOnly} />;
  return (
    <SubPage title={text.title} footer={!isPro && offer}>
      <View style={styles.status}>
        <Icon name={isPro ? 'checkmark-circle' : 'sparkles'} size={56} colour={colours.amber} />
        <Text role="heading" aria-live="polite" variant="heading" centred>
          {isPro ? text.active : text.offer}
        </Text>
      </View>
      <Panel>
        <Point icon="eye-off-outline">{text.benefits.noAds}</Point>
        <Point icon="compass-outline">{text.benefits.discover}</Point>
        <Point icon="gift-outline">{text.benefits.future}</Point>
      </Panel>
      {!isPro && config.localMode && <TestOutcomeChoice />}
      <Button
        variant="outline"
        label={text.restore}
        onPress={() => restore.mutate(undefined, { onSuccess })}
        busy={restore.isPending}
      />
    </SubPage>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
});
