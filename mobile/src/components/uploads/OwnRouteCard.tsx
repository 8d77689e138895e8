import { useNavigation } from '@react-navigation/native';
import { canDiscover, type SharedRoute } from '@running-routes/core/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/account';
import { useOwnRouteDeletion } from '../../hooks/ownRoutes';
import { useText } from '../../i18n';
import { space } from '../../theme';
import { RouteCard } from '../discover/RouteCard';
import { confirm, IconButton, Notice } from '../ui';

export function OwnRouteCard({ route }: { route: SharedRoute }): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const deletion = useOwnRouteDeletion();
  const { common, uploads: words } = useText();
  const isHidden = route.status === 'hidden';

  const askToDelete = async (): Promise<void> => {
    const locksDiscover = !canDiscover({ ...account, uploadCount: account.uploadCount - 1 });
    const message = [
      words.deleteMessage,
      isHidden && words.deleteHiddenNote,
      locksDiscover && words.deleteLastNote,
    ];
    const question = { title: words.deleteTitle, message: message.filter(Boolean).join(' ') };
    if (await confirm({ ...question, action: common.delete })) deletion.mutate(route.id);
  };
  return (
    <View style={styles.stack}>
      <RouteCard
        route={route}
        onPress={() => navigation.navigate('SharedRoute', { routeId: route.id })}
        action={
          <IconButton
            icon="trash-outline"
            shape="bare"
            label={words.deleteRoute(route.title)}
            busy={deletion.isPending}
            onPress={askToDelete}
          />
        }
      />
      {isHidden && <Notice icon="eye-off" message={words.underReview} />}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.xs } });
