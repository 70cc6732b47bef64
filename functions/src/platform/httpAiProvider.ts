import { ApiError } from '@safi/core/api';
import { z } from 'zod';

import type { AiPrompt, AiProvider } from '../ai/aiProvider';
import { parseProviderJson } from '../ai/parseProviderJson';
import { isSecretEmpty } from './isSecretEmpty';

const DEFAULT_TIMEOUT_MS = 20_000;
const TOO_MANY_REQUESTS = 429;

const settingsSchema = z.object({
  url: z.url({ protocol: /^https?$/ }),
  model: z.string().min(1),
  apiKey: z.string().min(1),
  name: z.string().min(1).optional(),
  timeoutMs: z.int().positive().default(DEFAULT_TIMEOUT_MS),
});
type Settings = z.infer<typeof settingsSchema>;

const completionSchema = z.object({ choices: z.array(z.object({ message: z.object({ content: z.string() }) })) });

async function requestCompletion(settings: Settings, prompt: AiPrompt, signal: AbortSignal): Promise<string> {
  const messages = [
    { role: 'system', content: prompt.instructions },
    { role: 'user', content: prompt.text },
  ];
  const response = await fetch(settings.url, {
    method: 'POST',
    headers: { Authorization: `Bearer ${settings.apiKey}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ model: settings.model, messages }),
    // A redirect would send the text to a host that the user did not consent to.
    redirect: 'error',
    signal,
  });
  const body = await response.text();
  if (response.status === TOO_MANY_REQUESTS) throw new ApiError('aiBusy', 'the provider returned status 429');
  // The log keeps an error's `code` and drops its message.
  if (!response.ok) throw Object.assign(new Error('the provider refused the request'), { code: response.status });

  const content = parseProviderJson(completionSchema, body)?.choices[0]?.message.content;
  if (content === undefined) throw new ApiError('aiInvalidReply', 'the response body is not a chat completion');
  return content;
}

/**
 * Uses the chat completions format, which most hosted and self-hosted models accept.
 * `readSettings` runs on each request, because a secret has no value while the functions are being defined.
 */
export function createHttpAiProvider(readSettings: () => unknown): AiProvider {
  return {
    getName() {
      if (isSecretEmpty(readSettings())) return undefined;
      const { name, url } = settingsSchema.parse(readSettings());
      return name ?? new URL(url).hostname;
    },
    async completePrompt(prompt) {
      const settings = settingsSchema.parse(readSettings());
      const signal = AbortSignal.timeout(settings.timeoutMs);
      try {
        return await requestCompletion(settings, prompt, signal);
      } catch (error) {
        throw signal.aborted ? new ApiError('aiTimeout', `no reply within ${settings.timeoutMs} ms`) : error;
      }
    },
  };
}
