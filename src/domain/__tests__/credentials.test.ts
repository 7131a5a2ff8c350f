import { findPasswordError, isEmailAddress, normalizeEmail } from '../credentials';

describe('isEmailAddress', () => {
  it.each(['name@example.com', "o'neil+cars@mail.example.co.uk"])('accepts %s', (email) => {
    expect(isEmailAddress(email)).toBe(true);
  });

  it.each(['', 'name', 'name@example', 'name@example..com', 'two words@example.com', 'a@b@c.com'])(
    'rejects "%s"',
    (email) => {
      expect(isEmailAddress(email)).toBe(false);
    },
  );

  it('rejects an address of 255 characters', () => {
    expect(isEmailAddress(`${'a'.repeat(243)}@example.com`)).toBe(false);
  });
});

describe('normalizeEmail', () => {
  it('removes surrounding spaces and direction marks', () => {
    expect(normalizeEmail(' \u202aname@example.com\u202c ')).toBe('name@example.com');
  });

  it('removes the Arabic letter mark', () => {
    expect(normalizeEmail('\u061cname@example.com')).toBe('name@example.com');
  });
});

describe('findPasswordError', () => {
  it.each([
    ['7 letters', 'a'.repeat(7), 'tooShort'],
    ['7 emoji', '🚗'.repeat(7), 'tooShort'],
    ['8 letters', 'a'.repeat(8), undefined],
    ['36 Arabic letters', 'س'.repeat(36), undefined],
    ['37 Arabic letters', 'س'.repeat(37), 'tooLong'],
  ])('checks a password of %s', (_description, password, expected) => {
    expect(findPasswordError(password)).toBe(expected);
  });
});
