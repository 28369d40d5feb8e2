import { hash } from 'node:crypto';
import type { ClickSettings } from '../settings';

export const ACTION = { prepare: '0', complete: '1' } as const;

export interface SignedFields {
  click_trans_id: string;
  service_id: string;
  merchant_trans_id: string;
  merchant_prepare_id?: string;
  amount: string;
  action: string;
  sign_time: string;
}

/** Over the fields exactly as they were spelt: 38400 and 38400.00 sign differently. */
export function signClickCall(fields: SignedFields, secret: string): string {
  const values = [
    fields.click_trans_id,
    fields.service_id,
    secret,
    fields.merchant_trans_id,
    fields.action === ACTION.complete ? fields.merchant_prepare_id : '',
    fields.amount,
    fields.action,
    fields.sign_time,
  ];
  return hash('md5', values.join(''));
}

/** The `Auth` header of our calls to Click. */
export const clickAuthorization = (
  { merchantUserId, secret }: Pick<ClickSettings, 'merchantUserId' | 'secret'>,
  unixSeconds: number,
): string => `${merchantUserId}:${hash('sha1', `${unixSeconds}${secret}`)}:${unixSeconds}`;
