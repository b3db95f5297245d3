import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSecondsUntil } from '@/hooks/useTicking';
import { Announced } from './Announced';
import { AppText } from './AppText';
import { Badge } from './Badge';
import type { GlyphName } from './Glyph';
import { SearchRing } from './SearchRing';

interface Props {
  icon: GlyphName;
  title: string;
  text: string;
  endsAt: number;
}

/** A wait for something to come near, with the time that is left. */
export function Searching({ icon, title, text, endsAt }: Props): ReactElement {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(endsAt);
  return (
    <View className="items-center gap-2 py-4">
      <SearchRing icon={icon} />
      <Announced text={title}>
        <AppText variant="headline" role="heading" className="text-center">
          {title}
        </AppText>
      </Announced>
      <AppText color="muted" className="mb-1 text-center">
        {text}
      </AppText>
      <Badge icon="time" tone="gold" text={t('common.secondsLeft', { seconds })} />
    </View>
  );
}
