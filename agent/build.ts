import path from 'node:path';

import { buildAgent } from './buildAgent';

const outputDirectory = path.join(__dirname, 'dist');

void buildAgent(outputDirectory, process.env.BOOTHLINE_SERVER_URL ?? '').then(() =>
  console.log(`Built the booth agent in ${outputDirectory}`),
);
