import { getStateFromPath } from '@react-navigation/native';
import { keepOneValueEach } from '@/lib/app-link';
import { getDefaultAddress, parseServerAddress } from '@/store/server-address';

test.each([
  undefined,
  '',
  'http://range.example.com',
  'range.example.com',
  'https://'
])('a release refuses the address %p', configured => {
  expect(getDefaultAddress({ configured, isRelease: true })).toBeUndefined();
});

test('a release takes an HTTPS address, without its last slash', () => {
  expect(
    getDefaultAddress({
      configured: ' https://range.example.com/ ',
      isRelease: true
    })
  ).toBe('https://range.example.com');
});

test('a development build may use plain HTTP', () => {
  expect(
    getDefaultAddress({ configured: 'http://localhost:4000', isRelease: false })
  ).toBe('http://localhost:4000');
});

test.each([
  'club.example.com',
  ' Club.Example.COM/ ',
  'HTTPS://club.example.com:443',
  'https://club.example.com/app/sessions?tab=all#top',
  'shootingsport://app/server?address=https%3A%2F%2Fclub.example.com'
])('%p is the same server however it is typed', typed => {
  expect(parseServerAddress(typed, { isRelease: true })).toEqual({
    address: 'https://club.example.com'
  });
});

test.each([
  ['', 'invalid'],
  ['my club', 'invalid'],
  ['shooter@example.com', 'invalid'],
  ['https://club.example.com@other.example.com', 'invalid'],
  ['https://\u0441lub.example.com', 'invalid'],
  ['ftp://club.example.com', 'invalid'],
  ['club.example.com:99999', 'invalid'],
  ['shootingsport://app/server', 'invalid'],
  ['http://club.example.com', 'insecure']
])('%p is refused as %s', (typed, problem) => {
  expect(parseServerAddress(typed, { isRelease: true })).toEqual({ problem });
});

test('typing the built-in server finds the data kept under its spelling', () => {
  const configured = 'https://Range.example.com';

  expect(
    parseServerAddress('range.example.com', { configured, isRelease: true })
  ).toEqual({ address: configured });
});

test.each([
  ['?address', ''],
  ['?address=a.example&address=b.example', 'b.example'],
  [
    '?address=https%3A%2F%2Fclub.example%2Fa%20b%2Bc',
    'https://club.example/a b+c'
  ]
])('the link %s gives its screen one text', (query, address) => {
  const state = getStateFromPath(keepOneValueEach(`/server${query}`));

  expect(state?.routes[0]?.params).toEqual({ address });
});
