import { newBillSchema } from '@receipt-splitting/core/schemas';
import type { z } from 'zod';

export const newBillFormSchema = newBillSchema.pick({ title: true, currency: true });

export type NewBillValues = z.infer<typeof newBillFormSchema>;
