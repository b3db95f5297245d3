import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Token } from '@/domain/tokens';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { TokenStep } from '@/hooks/useTokenFlow';
import { tokenChanged } from '@/store/slices/tokenBooks';
import { tokenName } from '@/utils/format';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Banner } from '../shared/Banner';
import { Card } from '../shared/Card';
import { IconDisc } from '../shared/IconDisc';
import { RoundButton } from '../shared/RoundButton';
import { SwipeActions } from './SwipeActions';

interface Props {
  vehicleId: string;
  token: Token;
  onStep(step: TokenStep): void;
}

function Row({ vehicleId, token, onStep }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { tokenSerial, slot, batteryOk, review } = token;
  const near = useAppSelector((state) => state.live.nearbySerials.includes(tokenSerial));
  const name = tokenName(token);
  const rename = (): void => onStep({ kind: 'rename', tokenSerial });
  const remove = (): void => onStep({ kind: 'remove', token });
  const keep = (): void =>
    void dispatch(tokenChanged({ vehicleId, tokenSerial, change: { review: null } }));

  return (
    <SwipeActions onRename={rename} onRemove={remove}>
      {(dragged) => (
        <Card testID="token-row" className="gap-1 px-4 pb-2 pt-4">
          <Pressable
            role="button"
            onPress={() => dragged || onStep({ kind: 'details', tokenSerial })}
            className="flex-row flex-wrap items-center gap-x-3 active:opacity-60"
          >
            <IconDisc icon="key" tone={review ? 'red' : near ? 'gold' : 'mist'} />
            <View className="min-w-[5rem] flex-1">
              <AppText variant="title">{name}</AppText>
              <AppText variant="small" color="muted">
                {t('tokens.slot', { slot })}
              </AppText>
            </View>
            <Badge
              icon={near ? 'radio' : undefined}
              tone={near ? 'green' : 'grey'}
              text={t(near ? 'tokens.near' : 'tokens.notNear')}
            />
          </Pressable>
          {review && (
            <View className="mt-2">
              <Banner
                tone="red"
                icon="warning"
                text={t(`tokens.review.${review}`)}
                action={{ text: t('tokens.keep'), onPress: keep }}
              />
            </View>
          )}
          <View className="flex-row items-center gap-1">
            <View className="flex-1 items-start">
              <Badge
                icon={batteryOk ? 'battery-full' : 'battery-dead'}
                tone={batteryOk ? 'grey' : 'red'}
                text={t(batteryOk ? 'tokens.batteryOk' : 'tokens.batteryLow')}
              />
            </View>
            <RoundButton icon="pencil" name={t('tokens.renameOne', { name })} onPress={rename} />
            <RoundButton
              icon="trash"
              tone="red"
              name={t('tokens.removeOne', { name })}
              onPress={remove}
            />
          </View>
        </Card>
      )}
    </SwipeActions>
  );
}

/** Each reading of the unit's list makes every token anew, so they are compared by value. */
export const TokenRow = memo(
  Row,
  ({ token: before, ...was }, { token: after, ...now }) =>
    shallowEqual(before, after) && shallowEqual(was, now),
);
