import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { additionConfirmed } from '../actions';

export type CommandKind = 'valet' | 'learn' | 'remove' | 'checkPin';

/** The one command under way. */
interface CommandState {
  kind: CommandKind | null;
  /** Set once the unit has confirmed that it is in learn mode. */
  learnEndsAt: number | null;
  cancelled: boolean;
  /** The unit has confirmed the new token. */
  added: boolean;
}

const NONE: CommandState = { kind: null, learnEndsAt: null, cancelled: false, added: false };

export const commandSlice = createSlice({
  name: 'command',
  initialState: NONE,
  reducers: {
    commandStarted: (_, { payload: kind }: PayloadAction<CommandKind>) => ({ ...NONE, kind }),
    learningOpened(command, { payload: endsAt }: PayloadAction<number>) {
      command.learnEndsAt = endsAt;
    },
    learningCancelled(command) {
      command.learnEndsAt = null;
      command.cancelled = true;
    },
    commandEnded: () => NONE,
  },
  // The command ends a moment later. Not waiting for that draws the screen once, with its new row.
  extraReducers: (builder) =>
    builder.addCase(additionConfirmed, (command) => {
      command.learnEndsAt = null;
      command.added = true;
    }),
});

export const { commandStarted, learningOpened, learningCancelled, commandEnded } =
  commandSlice.actions;
