import path from 'node:path';

import { buildFunctions } from './buildFunctions';

// An unhandled rejection prints the error and exits with a nonzero code.
void buildFunctions(path.join(__dirname, 'dist'));
