import type { z } from 'zod';
import { errorSchema } from '@portal/contract/common';
import { Failure } from '@/utils/failure';
import type { Reply } from './transport';

const BAD_GATEWAY = 502;

function parse<Data>(text: string, schema: z.ZodType<Data>): Data {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new Failure('server_error', BAD_GATEWAY);
  }
}

/** The reply's data, checked against the schema, or the server's refusal thrown as a Failure. */
export function dataOf<Data>({ status, text }: Reply, schema: z.ZodType<Data>): Data {
  if (status < 300) return parse(text, schema);
  const error = parse(text, errorSchema);
  throw new Failure(error.code, status, error);
}
