import {
  isValidEmail,
  isValidNewPassword,
  isValidResetCode,
} from './credentials';

it.each(['name@example.com', ' Name+gre@Example.co.uk '])(
  'accepts the email "%s"',
  email => {
    expect(isValidEmail(email)).toBe(true);
  },
);

it.each(['', 'name', 'name@example', 'two words@example.com'])(
  'refuses the email "%s"',
  email => {
    expect(isValidEmail(email)).toBe(false);
  },
);

it.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])(
  'validates a password of %i characters as %s',
  (length, expectedValidity) => {
    expect(isValidNewPassword('x'.repeat(length))).toBe(expectedValidity);
  },
);

it('counts an emoji as one password character, as the server does', () => {
  expect(isValidNewPassword('😀'.repeat(4))).toBe(false);
});

it.each(['123456', ' 123 456\n', '123-456'])(
  'accepts the reset code %j',
  code => {
    expect(isValidResetCode(code)).toBe(true);
  },
);

it.each(['12345', '1234567', '12345a'])('refuses the reset code %j', code => {
  expect(isValidResetCode(code)).toBe(false);
});
