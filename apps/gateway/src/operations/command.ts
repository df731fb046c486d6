import { existsSync } from 'node:fs';
import { SettingsError } from '../settings';

/** Runs one of the operator's commands. Variables that are already set win over those in `.env`. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile('.env');
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SettingsError ? error.message : error);
    process.exit(1);
  }
}

/** Puts a failure down to the setting that most likely caused it. */
export const blame =
  (setting: string) =>
  (error: unknown): never => {
    const cause = error instanceof AggregateError ? (error.errors[0] as unknown) : error;
    throw new SettingsError(`${setting}: ${cause instanceof Error ? cause.message : String(cause)}`);
  };
