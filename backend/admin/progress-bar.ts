import cliProgress from 'cli-progress';
import type { ProgressListener } from './run-import';

const LOG_INTERVAL_MS = 10_000;

/** Shows a bar on standard error while `work` runs. Without a terminal, it logs a line at intervals. */
export async function runWithProgressBar<Result>(
  work: (onProgress: ProgressListener) => Promise<Result>
): Promise<Result> {
  const bar = new cliProgress.SingleBar(
    {
      format: '{bar} {percentage}% {step}',
      barsize: 30,
      linewrap: true,
      clearOnComplete: process.stderr.isTTY,
      noTTYOutput: true,
      notTTYSchedule: LOG_INTERVAL_MS,
    },
    cliProgress.Presets.shades_classic
  );
  bar.start(1, 0, { step: 'Starting' });
  try {
    return await work((step, fraction) => bar.update(fraction, { step }));
  } finally {
    bar.stop();
  }
}
