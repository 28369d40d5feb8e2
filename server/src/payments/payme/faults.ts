import type { Translated } from '@portal/contract/common';

/** An error in Payme's form. It shows the message to the payer. */
export class Fault {
  constructor(
    readonly code: number,
    readonly message: Translated,
    readonly data?: string,
  ) {}
}

export const ACCOUNT_FIELD = 'invoice_id';

const BAD_REQUEST = { uz: 'Soʻrov notoʻgʻri', ru: 'Неверный запрос', en: 'Invalid request' };

export const FAULT = {
  notPost: new Fault(-32300, BAD_REQUEST),
  notJson: new Fault(-32700, BAD_REQUEST),
  badRequest: (field: string) => new Fault(-32600, BAD_REQUEST, field),
  unknownMethod: (method: string) => new Fault(-32601, BAD_REQUEST, method),
  badPeriod: new Fault(-31050, BAD_REQUEST, 'from'),
  unauthorized: new Fault(-32504, {
    uz: 'Ruxsat yoʻq',
    ru: 'Недостаточно прав',
    en: 'Not authorised',
  }),
  internal: new Fault(-32400, { uz: 'Tizim xatosi', ru: 'Системная ошибка', en: 'System error' }),
  wrongAmount: new Fault(-31001, {
    uz: 'Summa hisobga mos emas',
    ru: 'Сумма не совпадает со счётом',
    en: 'The amount differs from the invoice',
  }),
  unknownTransaction: new Fault(-31003, {
    uz: 'Tranzaksiya topilmadi',
    ru: 'Транзакция не найдена',
    en: 'No such transaction',
  }),
  wrongState: new Fault(-31008, {
    uz: 'Bu amalni bajarib boʻlmaydi',
    ru: 'Эту операцию выполнить нельзя',
    en: 'This operation is no longer possible',
  }),
  unknownInvoice: new Fault(
    -31050,
    { uz: 'Hisob topilmadi', ru: 'Счёт не найден', en: 'No such invoice' },
    ACCOUNT_FIELD,
  ),
  invoicePaid: (code: number) =>
    new Fault(
      code,
      { uz: 'Hisob toʻlangan', ru: 'Счёт уже оплачен', en: 'The invoice is paid already' },
      ACCOUNT_FIELD,
    ),
  invoiceBusy: (code: number) =>
    new Fault(
      code,
      {
        uz: 'Bu hisob boʻyicha boshqa toʻlov boshlangan',
        ru: 'По этому счёту уже начат другой платёж',
        en: 'Another payment of this invoice is under way',
      },
      ACCOUNT_FIELD,
    ),
};
