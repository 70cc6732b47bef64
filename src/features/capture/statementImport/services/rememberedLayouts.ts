import { statementSettingsSchema, type StatementSettings } from '@safi/core/capture';
import { z } from 'zod';

import { defineLocalValue } from '@/preferences/localValue';

const MAX_LAYOUT_COUNT = 30;

// Two banks can share column names and differ in sign, so a layout belongs to one wallet.
const layoutSchema = z.object({ walletId: z.string(), layoutKey: z.string(), settings: statementSettingsSchema });
export type RememberedLayout = z.infer<typeof layoutSchema>;

/** The latest import first. */
export const rememberedLayouts = defineLocalValue('statementLayouts', z.array(layoutSchema), []);

function omitFileSettings({ year, sheetName, sourceWallet, ...layoutSettings }: StatementSettings): StatementSettings {
  return layoutSettings;
}

export function addLayout(layouts: readonly RememberedLayout[], layout: RememberedLayout): RememberedLayout[] {
  const otherLayouts = layouts.filter(
    ({ walletId, layoutKey }) => walletId !== layout.walletId || layoutKey !== layout.layoutKey,
  );
  return [{ ...layout, settings: omitFileSettings(layout.settings) }, ...otherLayouts].slice(0, MAX_LAYOUT_COUNT);
}
