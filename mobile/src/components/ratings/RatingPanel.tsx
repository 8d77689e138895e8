import type { ReactElement } from 'react';
import { failedWith } from '../../api';
import { useRatedRoute } from '../../hooks/ratedRoute';
import { failureMessage, useText } from '../../i18n';
import { Notice, Spinner } from '../ui';
import { Ratings } from './Ratings';

/** Ratings for a downloaded run, whose route may be out of reach or gone. */
export function RatingPanel({ routeId }: { routeId: string }): ReactElement {
  const text = useText();
  const { route, error, reload, rate } = useRatedRoute(routeId);
  if (route) return <Ratings route={route} onRate={rate} />;
  if (!error) return <Spinner />;
  const retry = { label: text.common.retry, onPress: reload };
  return (
    <Notice
      message={text.ratings.unavailable(failureMessage(error, text))}
      action={failedWith(error, 'route_not_found') ? undefined : retry}
    />
  );
}
