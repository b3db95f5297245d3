import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type CommandKind = 'valet' | 'learn' | 'remove' | 'checkPin';

/** The one command under way. */
interface CommandState {
  kind: CommandKind | null;
  /** Set once the unit has confirmed that it is in learn mode. */
  learnEndsAt: number | null;
  cancelled: boolean;
}

const NONE: CommandState = { kind: null, learnEndsAt: null, cancelled: false };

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
});

export const { commandStarted, learningOpened, learningCancelled, commandEnded } =
  commandSlice.actions;
