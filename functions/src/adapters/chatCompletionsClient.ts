import { MODEL_TIMEOUT_MS } from '@boothline/domain';
import { Agent, request } from 'undici';
import { z } from 'zod';

export const MAX_RESPONSE_BYTES = 256 * 1024;
const MAX_COMPLETION_TOKENS = 2000;

export interface ChatCompletionsOptions {
  /** The whole URL, which usually ends in `/chat/completions`. */
  url: string;
  model: string;
  apiKey: string;
  /** For the whole exchange, including the response's body. */
  timeoutMs?: number;
}

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ChatCompletionsClient {
  /** Returns non-empty text, or rejects. It makes one attempt and follows no redirect. */
  createCompletion(messages: PromptMessage[]): Promise<string>;
}

const choiceSchema = z.object({ message: z.object({ content: z.string().trim().min(1) }) });
const responseSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

export function createChatCompletionsClient(
  options: ChatCompletionsOptions,
): ChatCompletionsClient {
  const { url, model, apiKey, timeoutMs = MODEL_TIMEOUT_MS } = options;
  const dispatcher = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES });

  return {
    async createCompletion(messages) {
      const { statusCode, body } = await request(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' },
        body: JSON.stringify({ model, messages, max_completion_tokens: MAX_COMPLETION_TOKENS }),
        signal: AbortSignal.timeout(timeoutMs),
        dispatcher,
      });
      if (statusCode !== 200) {
        await body.dump();
        throw new Error(`Chat completion status must be 200, received ${statusCode}`);
      }
      const response = responseSchema.safeParse(await body.json());
      if (!response.success) {
        throw new Error('Chat completion choices[0].message.content must be non-empty text');
      }
      return response.data.choices[0].message.content;
    },
  };
}
