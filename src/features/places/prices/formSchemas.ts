import { isPublishableName, MAX_PUBLIC_NAME_LENGTH, parseBarcode } from '@safi/core/places';
import { z } from 'zod';

import { createAmountSchema, toErrorMessage } from '@/components';

export const barcodeFormSchema = z.object({
  barcode: z.string().transform((text, context) => {
    const result = parseBarcode(text);
    if (result.isValid) return result.barcode;
    context.addIssue({ code: 'custom', message: toErrorMessage(`prices.barcode.errors.${result.reason}`) });
    return z.NEVER;
  }),
});

const nameFieldSchema = z
  .string()
  .trim()
  .max(MAX_PUBLIC_NAME_LENGTH, toErrorMessage('common.errors.tooLong'))
  .refine(isPublishableName, toErrorMessage('prices.report.errors.contactDetail'));

type ReportFormInput = Record<'price' | 'currency' | 'store' | 'productName', string>;
export type ReportFormValues = Omit<ReportFormInput, 'price'> & { price: number };

export function createReportFormSchema({ currency }: ReportFormInput): z.ZodType<ReportFormValues, ReportFormInput> {
  return z.object({
    price: createAmountSchema(currency),
    currency: z.string(),
    store: nameFieldSchema.min(1, toErrorMessage('prices.report.errors.store')),
    productName: nameFieldSchema,
  });
}
