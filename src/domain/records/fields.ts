import { z } from 'zod';

import { isValidDate } from '../dates/calendar';

/** An id is a file name, so it is restricted to characters that are safe in a path. */
export const idField = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);
export const amountField = z.string().regex(/^-?\d{1,12}(\.\d{1,30})?$/, { abort: true });
export const convertedAmountField = z.string().regex(/^-?\d{1,24}(\.\d{1,60})?$/);
export const rateField = z.string().regex(/^\d{1,12}(\.\d{1,30})?$/);
export const currencyField = z.string().regex(/^[A-Z]{3}$/);
export const dateField = z.string().refine(isValidDate);
export const monthField = z.string().refine((month) => isValidDate(`${month}-01`));
export const timestampField = z.iso.datetime({ offset: true, local: true });
