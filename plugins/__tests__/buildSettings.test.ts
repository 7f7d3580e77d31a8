import createConfig from '../../app.config';

const OPERATOR = { OPERATOR_NAME: 'Example e. V.', OPERATOR_CONTACT: 'privacy@leeway.example' };

function createConfigWith(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createConfig();
}

afterEach(() => jest.restoreAllMocks());

it.each(['http://leeway.example', 'leeway.example', 'ftp://leeway.example'])(
  'refuses the backend URL %s',
  (url) => {
    expect(() => createConfigWith({ ...OPERATOR, BACKEND_URL: url })).toThrow(
      /must be an https:\/\/ URL\s+→ at BACKEND_URL/,
    );
  },
);

it('refuses a backend without an operator', () => {
  expect(() => createConfigWith({ BACKEND_URL: 'https://leeway.example' })).toThrow(
    'BACKEND_URL needs OPERATOR_NAME and OPERATOR_CONTACT',
  );
});

it('refuses an operator without a contact', () => {
  expect(() => createConfigWith({ OPERATOR_NAME: 'Example e. V.' })).toThrow(
    'must be set together',
  );
});

it('treats the empty values of .env.example as unset', () => {
  const emptyValues = { BACKEND_URL: '', OPERATOR_NAME: '', GOOGLE_MAPS_IOS_KEY: '' };

  expect(createConfigWith(emptyValues)).toEqual(createConfigWith({}));
});
