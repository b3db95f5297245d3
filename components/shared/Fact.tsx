import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  name: string;
  value: string;
  onNavy?: boolean;
}

export function Fact({ name, value, onNavy }: Props): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-4">
      <AppText variant="label" color={onNavy ? 'mutedOnNavy' : 'muted'}>
        {name}
      </AppText>
      <AppText variant="strong" color={onNavy ? 'white' : 'navy'}>
        {value}
      </AppText>
    </View>
  );
}
