import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { showFailure } from '../../hooks/queryClient';
import { useText } from '../../i18n';
import { markFavourite, useIsFavourite } from '../../stores/favourites';
import { colours } from '../../theme';
import { IconButton, type IconButtonProps } from '../ui';

type Props = { runId: string } & Pick<IconButtonProps, 'shape'>;

export function FavouriteButton({ runId, shape }: Props): ReactElement {
  const text = useText().runs;
  const isFavourite = useIsFavourite(runId);
  const flip = (): void => {
    markFavourite(runId, !isFavourite).catch(showFailure);
    void selectionAsync();
  };
  return (
    <IconButton
      label={isFavourite ? text.removeFavourite : text.addFavourite}
      icon={isFavourite ? 'star' : 'star-outline'}
      colour={isFavourite ? colours.amber : colours.text}
      shape={shape}
      onPress={flip}
    />
  );
}
