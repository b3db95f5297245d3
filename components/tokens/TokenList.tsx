import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Token } from '@/domain/tokens';
import type { Vehicle } from '@/domain/vehicle';
import { useAppSelector } from '@/hooks/useAppStore';
import type { TokenStep } from '@/hooks/useTokenFlow';
import { useTokenList } from '@/hooks/useTokenList';
import { selectPhase } from '@/store/selectors';
import { ConnectionTrouble } from '../dashboard/ConnectionTrouble';
import { EmptyState } from '../shared/EmptyState';
import { RowList } from '../shared/RowList';
import { Scroller } from '../shared/Scroller';
import { Skeleton } from '../shared/Skeleton';
import { SlotsSummary } from './SlotsSummary';
import { TokenRow } from './TokenRow';
import { VanishedBanner } from './VanishedBanner';

/** Far enough for all eight rows, so that a screen reader can reach each one. */
const DRAW_DISTANCE = 2000;

interface Props {
  vehicle: Vehicle;
  /** The token that has just been added. */
  newSerial?: string;
  onStep(step: TokenStep): void;
}

export const TokenList = memo(function TokenList({
  vehicle,
  newSerial,
  onStep,
}: Props): ReactElement {
  const { t } = useTranslation();
  // A list built unseen can be neither measured nor scrolled until it is shown.
  const inFront = useIsFocused();
  const tokens = useTokenList(vehicle.id);
  const away = useAppSelector((state) => selectPhase(state, vehicle.id) === 'disconnected');
  const rowOf = useCallback(
    (token: Token) => <TokenRow vehicleId={vehicle.id} token={token} onStep={onStep} />,
    [vehicle.id, onStep],
  );

  if (!tokens) {
    return (
      <Scroller>
        <ConnectionTrouble vehicle={vehicle} />
        {away ? (
          <EmptyState
            icon="bluetooth"
            title={t('tokens.unavailable')}
            text={t('tokens.unavailableText')}
          />
        ) : (
          [84, 124, 124].map((height, index) => <Skeleton key={index} height={height} />)
        )}
      </Scroller>
    );
  }
  const noteworthy = tokens.findIndex((token) =>
    newSerial ? token.tokenSerial === newSerial : token.review,
  );
  return (
    <RowList
      items={tokens}
      keyOf={({ tokenSerial }) => tokenSerial}
      rowOf={rowOf}
      reveal={inFront ? noteworthy : -1}
      drawDistance={DRAW_DISTANCE}
      header={
        <>
          <VanishedBanner vehicleId={vehicle.id} />
          <SlotsSummary tokens={tokens} />
          {tokens.length === 0 && (
            <EmptyState icon="key" title={t('tokens.emptyTitle')} text={t('tokens.emptyText')} />
          )}
        </>
      }
    />
  );
});
