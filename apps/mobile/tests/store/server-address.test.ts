import { serverAddress } from '@/store/server-address';

test.each([
  undefined,
  '',
  'http://range.example.com',
  'range.example.com',
  'https://'
])('a release refuses the address %p', configured => {
  expect(serverAddress({ configured, isRelease: true })).toBeUndefined();
});

test('a release takes an HTTPS address, without its last slash', () => {
  expect(
    serverAddress({
      configured: ' https://range.example.com/ ',
      isRelease: true
    })
  ).toBe('https://range.example.com');
});

test('a development build may use plain HTTP', () => {
  expect(
    serverAddress({ configured: 'http://localhost:4000', isRelease: false })
  ).toBe('http://localhost:4000');
});

test('a browser talks only to the server of its page', () => {
  expect(
    serverAddress({
      pageOrigin: 'http://localhost:3000',
      configured: 'https://range.example.com',
      isRelease: true
    })
  ).toBe('http://localhost:3000');
});
