import type { AppThunk } from "../../../../src/store/types";
import type { TestApp } from "../../testApp";
import type { Model } from "../model";
import type { Tables } from "../tables";

export type Random = () => number;

/** The app, with the model and the table contents that were verified against it. */
export interface VerifiedState {
  app: TestApp;
  model: Model;
  tables: Tables;
}

export interface CommandContext extends VerifiedState {
  random: Random;
}

/** One user action or device event. */
export interface Command {
  thunk: AppThunk;
  /** Omitted where the command must leave the modelled data unchanged. */
  updateModel?(model: Model): void;
  /** The thunk resolves even if its write fails, so only the database shows the outcome. */
  swallowsErrors?: boolean;
}

/** Returns undefined where the UI would not offer the command. */
export type CommandFactory = (context: CommandContext) => Command | undefined;
