/** The local Telegram server's one user. The number is in a range reserved for fiction. */
export const TELEGRAM_TEST_LOGIN = {
  phoneNumber: '+1 202 555 0142',
  code: '24680',
  password: 'tarn-test',
};

export const TELEGRAM_TEST_REGISTRATION = { apiId: 1, apiHash: 'local-api-hash' };
