import { explainAlert, parseAlert } from '@safi/core/capture';
import { captureSchema, countrySchema } from '@safi/core/records';
import { z } from 'zod';

import { formatAlertResult } from './formatAlertResult';
import { transformJsonLines } from './jsonLines';

const inputSchema = z.object({
  text: z.string(),
  sender: z.string().nullish(),
  channel: captureSchema.shape.channel.default('sms'),
  country: countrySchema,
  receivedAt: z.coerce.date().default(() => new Date()),
});

const shouldExplain = process.argv.includes('--explain');

transformJsonLines(inputSchema, ({ text, sender, channel, country, receivedAt }) => {
  const alert = { text, sender: sender ?? '', channel, receivedAt: receivedAt.getTime() };
  const explanation = shouldExplain ? explainAlert(alert, { country }) : undefined;
  return { ...formatAlertResult(parseAlert(alert, { country })), explanation };
});
