import { FaultError, faultOf, isRefusal, type Fault } from '@/domain/faults';
import { TOKEN_SLOTS, type UnitToken } from '@/domain/tokens';
import type { Authority, Commands, LearnResult } from '@/unit/session/Commands';
import { selectIsLive, selectTokenBook, selectTokensCurrent } from '../selectors';
import { learningCancelled } from '../slices/command';
import { intentNoted, type TokenIntent } from '../slices/tokenBooks';
import type { Thunk } from '../types';
import { runCommand } from './runCommand';

/** True when the list may have changed in a way that the phone has yet to read. */
function awaitsList(result: LearnResult | void): boolean {
  return result?.outcome === 'added' || result?.outcome === 'unknown';
}

/**
 * Stores what this phone is about to ask before it asks, so that a change found after a lost link
 * or a kill is not blamed on someone else. The unit's answer or its next list settles the matter.
 */
function runTokenCommand<Result extends LearnResult | void>(
  vehicleId: string,
  intent: TokenIntent,
  pin: string | null,
  run: (commands: Commands, authority: Authority) => Promise<Result>,
): Thunk<Promise<Result>> {
  return async (dispatch, _, { session, persistence }) => {
    let noted = false;
    const withIntent = async (
      commands: Commands,
      authority: Required<Authority>,
    ): Promise<Result> => {
      noted = true;
      dispatch(intentNoted({ vehicleId, intent }));
      await persistence.save();
      let inDoubt = false;
      const onAccepted = (): void => {
        inDoubt = true;
        authority.onAccepted();
      };
      try {
        const result = await run(commands, { ...authority, onAccepted });
        inDoubt = awaitsList(result);
        return result;
      } catch (error) {
        if (isRefusal(faultOf(error))) inDoubt = false;
        throw error;
      } finally {
        const withdrawn = intent.adding ? { adding: false } : { removingSerial: null };
        if (!inDoubt) dispatch(intentNoted({ vehicleId, intent: withdrawn }));
      }
    };
    try {
      return await dispatch(
        runCommand(vehicleId, intent.adding ? 'learn' : 'remove', pin, withIntent),
      );
    } finally {
      if (noted) session.connected(vehicleId)?.readTokens();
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
export function revokeToken(
  vehicleId: string,
  token: UnitToken,
  pin: string,
): Thunk<Promise<void>> {
  return runTokenCommand(
    vehicleId,
    { removingSerial: token.tokenSerial },
    pin,
    (commands, authority) => commands.revokeToken(token, authority),
  );
}
