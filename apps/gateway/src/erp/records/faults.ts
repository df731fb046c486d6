import type * as z from 'zod';
import { isEmpty } from './fields';

const expectations: Partial<Record<string, string>> = {
  string: 'text or a whole number',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
};

/** Says what is wrong in an integrator's words. It never repeats the value, which could be a password. */
export const explainFault: z.core.$ZodErrorMap = (issue) => {
  if (issue.path?.length && isEmpty(issue.input)) return 'Is required';
  if (issue.code === 'invalid_type') return `Must be ${expectations[issue.expected] ?? 'an object'}`;
  if (issue.code === 'invalid_value') return `Must be one of ${issue.values.join(', ')}`;
  if (issue.code === 'invalid_format') return 'Must be a real time, such as 2027-03-01T09:00:00+03:00';
  return undefined;
};
