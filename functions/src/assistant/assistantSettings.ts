import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { createChatCompletionsClient } from '../adapters/chatCompletionsClient';
import type { Configuration } from '../configuration';
import type { AssistantService } from './assistantService';
import { guideAssistant } from './guideAssistant';
import { createModelAssistant } from './modelAssistant';

/**
 * A deployment fails if a declared secret does not exist, so the key is declared only where
 * `ASSISTANT_URL` is set. The Firebase CLI discovers functions without loading their `.env` files,
 * so this reads the files in `directory` itself.
 */
export function getAssistantSecretNames(directory: string, projectId = ''): string[] {
  const variables: NodeJS.ProcessEnv = {};
  for (const fileName of ['.env', `.env.${projectId}`]) {
    const filePath = path.join(directory, fileName);
    if (existsSync(filePath)) Object.assign(variables, parseEnv(readFileSync(filePath, 'utf8')));
  }
  return variables.ASSISTANT_URL ? ['ASSISTANT_API_KEY'] : [];
}

export function createAssistant({
  ASSISTANT_URL: url,
  ASSISTANT_MODEL: model,
  ASSISTANT_API_KEY: apiKey,
}: Pick<Configuration, `ASSISTANT_${'URL' | 'MODEL' | 'API_KEY'}`>): AssistantService {
  if (!url || !model || !apiKey) return guideAssistant;
  return createModelAssistant(createChatCompletionsClient({ url, model, apiKey }));
}
