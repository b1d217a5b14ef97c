import { findBundleProblems } from './findBundleProblems';

const exportDirectory = process.argv[2];
if (exportDirectory === undefined) {
  console.error('Usage: checkProductionBundles.ts <output directory of expo export --source-maps>');
  process.exit(1);
}

const problems = findBundleProblems(exportDirectory);
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
console.log('The Android, iOS and web bundles contain no module from dev/, tests/ or benchmarks/.');
