import { flush } from '@sentry/browser';
import { init } from '@sentry/react-native';
import { beforeEach, expect, it, vi } from 'vitest';
import { startCrashReports } from '../../../adapters/crash-reports';

const sendRequest = vi.hoisted(() => vi.fn(async () => ({ statusCode: 200 })));

// The browser SDK has the React Native SDK's event pipeline and also runs under Node.
vi.mock('@sentry/react-native', async () => {
  const sdk = await import('@sentry/browser');
  const transport = (options) => sdk.createTransport(options, sendRequest);
  return {
    init: vi.fn((options) => sdk.init({ ...options, transport })),
    captureException: sdk.captureException,
    reactNativeErrorHandlersIntegration: () => ({ name: 'ReactNativeErrorHandlers' }),
  };
});

const FILE_NAME = 'passport.jpg';
const UPLOAD_URL = 'https://nas.example/upload?id=4471';
const TOKEN = 'ya29.SECRET';
const SENSITIVE_PATTERN = /passport|nas\.example|SECRET/;
const HERMES_FRAMES = [
  '    at putChunk (address at index.android.bundle:1:500)',
  '    at apply (native)',
  '    at runUpload (address at /var/containers/Tarn.app/main.jsbundle:1:90)',
];

function createHermesError(message, properties = {}) {
  const error = Object.assign(new TypeError(message), properties);
  error.stack = [`${error.name}: ${message}`, ...HERMES_FRAMES].join('\n');
  return error;
}

async function captureRequestBody(error) {
  startCrashReports('https://key@sentry.invalid/1', 'tarn@1.0.0')(error);
  await flush();
  return sendRequest.mock.lastCall?.[0].body;
}

beforeEach(() => vi.clearAllMocks());

it('sends the error class and the frames of the bundle', async () => {
  const body = await captureRequestBody(createHermesError('failed'));
  const frames = [
    { function: 'runUpload', filename: 'app:///main.jsbundle', lineno: 1, colno: 91 },
    { function: 'putChunk', filename: 'app:///index.android.bundle', lineno: 1, colno: 501 },
  ];
  const event = JSON.parse(body.split('\n').at(-1));
  expect(event.exception).toEqual({ values: [{ type: 'TypeError', stacktrace: { frames } }] });
});

it.each([
  ['the message', createHermesError(`${FILE_NAME} failed at ${UPLOAD_URL} with ${TOKEN}`)],
  [
    'message lines that look like frames',
    createHermesError(
      [
        'Upload failed',
        `    at ${FILE_NAME} (${UPLOAD_URL}:1:2)`,
        `${TOKEN}@${UPLOAD_URL}:3:4`,
        `    at ${TOKEN} (address at index.android.bundle:1:2)`,
      ].join('\n'),
    ),
  ],
  ['the name', createHermesError('failed', { name: FILE_NAME })],
  [
    'properties and the cause',
    createHermesError('failed', { url: UPLOAD_URL, cause: new Error(TOKEN) }),
  ],
])('sends no file name, URL or token from %s', async (_location, error) => {
  const body = await captureRequestBody(error);
  expect(body).toContain('putChunk');
  expect(body).not.toMatch(SENSITIVE_PATTERN);
});

it.each([TOKEN, { [FILE_NAME]: UPLOAD_URL }])(
  'sends nothing for the thrown value %o',
  async (value) => {
    expect(await captureRequestBody(value)).toBeUndefined();
  },
);

it('does not start Sentry without a DSN', () => {
  startCrashReports('', 'tarn@1.0.0')(new Error());
  expect(init).not.toHaveBeenCalled();
});
