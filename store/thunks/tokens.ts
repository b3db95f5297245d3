import { FaultError, type Fault } from '@/domain/faults';
import { TOKEN_SLOTS, type UnitToken } from '@/domain/tokens';
import type { Authority, Commands, LearnResult } from '@/unit/session/Commands';
import { selectIsLive, selectTokenBook, selectTokensCurrent } from '../selectors';
import { learningCancelled } from '../slices/command';
import { intentNoted, type TokenIntent } from '../slices/tokenBooks';
import type { Thunk } from '../types';
import { runCommand } from './runCommand';

/**
 * Stores what this phone is about to ask before it asks, so that a change found after a lost link
 * or a kill is not blamed on someone else. The next list that is read settles the matter.
 */
function runTokenCommand<Result>(
  vehicleId: string,
  intent: TokenIntent,
  pin: string | null,
  run: (commands: Commands, authority: Authority) => Promise<Result>,
): Thunk<Promise<Result>> {
  return async (dispatch, _, { session, persistence }) => {
    let mayHaveRun = false;
    const withIntent = async (
      commands: Commands,
      authority: Required<Authority>,
    ): Promise<Result> => {
      dispatch(intentNoted({ vehicleId, intent }));
      await persistence.save();
      const onAccepted = (): void => {
        mayHaveRun = true;
        authority.onAccepted();
      };
      try {
        return await run(commands, { ...authority, onAccepted });
      } finally {
        const withdrawn = intent.adding ? { adding: false } : { removingSerial: null };
        if (!mayHaveRun) dispatch(intentNoted({ vehicleId, intent: withdrawn }));
      }
    };
    try {
      return await dispatch(
        runCommand(vehicleId, intent.adding ? 'learn' : 'remove', pin, withIntent),
      );
    } finally {
      if (mayHaveRun) session.connected(vehicleId)?.readTokens();
    }
  };
}

/** Why no token can be added now, to be told before any PIN is asked for. */
export function addTokenObstacle(vehicleId: string): Thunk<Fault | null> {
  return (_, getState) => {
    const state = getState();
    if (!selectIsLive(state, vehicleId)) return 'notConnected';
    if (!selectTokensCurrent(state, vehicleId)) return 'busy';
    return selectTokenBook(state, vehicleId).tokens.length >= TOKEN_SLOTS ? 'slotsFull' : null;
  };
}

export function addToken(vehicleId: string, pin: string | null): Thunk<Promise<LearnResult>> {
  return async (dispatch, getState) => {
    const obstacle = dispatch(addTokenObstacle(vehicleId));
    if (obstacle) throw new FaultError(obstacle);
    return dispatch(
      runTokenCommand<LearnResult>(vehicleId, { adding: true }, pin, async (commands, authority) =>
        getState().command.cancelled ? { outcome: 'cancelled' } : commands.learnToken(authority),
      ),
    );
  };
}

export function cancelLearning(): Thunk {
  return (dispatch, getState, { session }) => {
    const { command, live } = getState();
    if (command.kind !== 'learn') return;
    dispatch(learningCancelled());
    if (live.vehicleId) session.connected(live.vehicleId)?.commands.cancelLearning();
  };
}

/** Always on a typed PIN, never the saved one. */
export function removeToken(
  vehicleId: string,
  token: UnitToken,
  pin: string,
): Thunk<Promise<void>> {
  return runTokenCommand(
    vehicleId,
    { removingSerial: token.tokenSerial },
    pin,
    (commands, authority) => commands.removeToken(token, authority),
  );
}
