import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { colours } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  colour?: string;
}

/** Decoration only: the control or text beside it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  colour = colours.text,
}: Props): ReactElement {
  return <Ionicons name={name} size={size} color={colour} aria-hidden />;
});
