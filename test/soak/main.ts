import { z } from 'zod';
import { runSoak } from './runSoak';

const USAGE = 'Usage: npm run soak -- [seed] [day_count]';

const argumentsSchema = z.object({
  seed: z.coerce.number().int().nonnegative().default(1),
  dayCount: z.coerce.number().positive().max(60).default(7),
  extraArguments: z.array(z.string()).max(0),
});

async function runCommand([seed, dayCount, ...extraArguments]: string[]) {
  const { data, error } = argumentsSchema.safeParse({ seed, dayCount, extraArguments });
  if (error) {
    console.error(`${z.prettifyError(error)}\n${USAGE}`);
    process.exitCode = 2;
    return;
  }
  console.log(`seed=${data.seed} day_count=${data.dayCount}`);
  const report = await runSoak(data.seed, data.dayCount);
  console.log(report.formatReport());
  process.exitCode = report.hasViolation ? 1 : 0;
}

void runCommand(process.argv.slice(2));
