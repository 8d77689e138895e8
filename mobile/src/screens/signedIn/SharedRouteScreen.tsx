import type { ReactElement } from 'react';
import { FailurePanel } from '../../components/FailurePanel';
import { RoutePage } from '../../components/sharedRoute/RoutePage';
import { Spinner, SubPage } from '../../components/ui';
import { useRatedRoute } from '../../hooks/ratedRoute';
import { useText } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenParams';

export function SharedRouteScreen(props: ScreenProps<'SharedRoute'>): ReactElement {
  const text = useText();
  const { route, error, reload, rate } = useRatedRoute(props.route.params.routeId);
  if (route) return <RoutePage route={route} onRate={rate} />;
  return (
    <SubPage title={text.sharedRoute.title}>
      {error ? <FailurePanel error={error} onRetry={reload} /> : <Spinner />}
    </SubPage>
  );
}
