import { buildSync } from 'esbuild';

import { getFunctionsBuildOptions } from './functionsBuildOptions';

const OUTPUT_FILE = 'functions/lib/index.js';

buildSync(getFunctionsBuildOptions('functions/src/index.ts', OUTPUT_FILE));
console.log(`Built ${OUTPUT_FILE}`);
