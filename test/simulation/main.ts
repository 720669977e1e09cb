/** Usage: npm run simulate -- FIRST_SEED SEED_COUNT */
import { runSimulation } from './simulation';

async function runSeeds(firstSeed = 0, seedCount = 1000) {
  let failureCount = 0;
  let verifiedFileCount = 0;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    try {
      verifiedFileCount += await runSimulation(seed);
    } catch (error) {
      failureCount++;
      console.error(error);
    }
  }
  console.log(`${verifiedFileCount} files came back identical`);
  console.log(`${seedCount - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount === 0 ? 0 : 1;
}

void runSeeds(...process.argv.slice(2).map(Number));
