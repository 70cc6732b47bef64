import { z } from 'zod';

import { defineLocalValue } from '@/preferences/localValue';

/** The senders that were muted on this phone, by the id of the decision. The synced decision has no name. */
export const mutedSenderNames = defineLocalValue('mutedSenderNames', z.record(z.string(), z.string()), {});
