import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';

import { concurrently } from 'concurrently';
import { quote } from 'shell-quote';

export interface Command {
  /** Prefixes each line of output when several commands run. */
  name: string;
  args: string[];
  variables?: Record<string, string>;
}

type CommandOutcome = 'succeeded' | 'failed' | 'interrupted';

const KILL_TIMEOUT_MS = 15_000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
/** The Functions SDK logs one such line for every callable request. */
const DEBUG_LOG_MARKER = '"severity":"DEBUG"';

/** Runs `commands` in parallel. The first exit, or a signal, stops every process tree. */
export async function runCommands(commands: Command[], linePrefix = ''): Promise<CommandOutcome> {
  let isInterrupted = false;
  const markInterrupted = (): void => {
    isInterrupted = true;
  };
  for (const signal of STOP_SIGNALS) process.on(signal, markInterrupted);

  const outputStream = new PassThrough();
  createInterface({ input: outputStream }).on('line', (line) => {
    // After Ctrl-C the Firebase CLI warns of running subprocesses, which have been signalled too.
    if (!isInterrupted && !line.includes(DEBUG_LOG_MARKER)) console.log(linePrefix + line);
  });

  const { result } = concurrently(
    // `exec` replaces the shell, so a command counts as stopped only when its program has exited.
    commands.map(({ name, args, variables }) => ({
      name,
      command: `exec ${quote(args)}`,
      env: variables,
    })),
    {
      outputStream,
      killOthersOn: ['failure', 'success'],
      killTimeout: KILL_TIMEOUT_MS,
      prefix: commands.length > 1 ? 'name' : 'none',
      prefixColors: ['auto'],
    },
  );
  const outcome = await result.then<CommandOutcome, CommandOutcome>(
    () => 'succeeded',
    () => 'failed',
  );
  for (const signal of STOP_SIGNALS) process.off(signal, markInterrupted);
  return isInterrupted ? 'interrupted' : outcome;
}

/** Stops at the first command that does not succeed. */
export async function runCommandsInOrder(
  commands: Command[],
  linePrefix = '',
): Promise<CommandOutcome> {
  for (const command of commands) {
    const outcome = await runCommands([command], linePrefix);
    if (outcome !== 'succeeded') return outcome;
  }
  return 'succeeded';
}
