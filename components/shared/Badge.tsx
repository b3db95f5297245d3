import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  text: string;
  tone: Tone;
  icon?: GlyphName;
  testID?: string;
}

export const Badge = memo(function Badge({ text, tone, icon, testID }: Props): ReactElement {
  const { ink, ground } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-badge px-2 py-1 bg-${ground}`}>
      {icon && <Glyph name={icon} size={13} color={ink} />}
      <AppText variant="badge" color={ink} className="shrink" testID={testID}>
        {text}
      </AppText>
    </View>
  );
});
