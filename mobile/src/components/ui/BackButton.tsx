import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useText } from '../../i18n';
import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  const label = useText().common.back;
  return <IconButton icon="chevron-back" label={label} onPress={() => navigation.goBack()} />;
}
