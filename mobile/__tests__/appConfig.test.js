import validateConfig from '../app.config.js';
import appJson from '../app.json';

function loadConfig(apiUrl) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  return validateConfig({ config: appJson.expo });
}

test.each(['', 'http://api.example.com', 'api.example.com'])(
  'a release build with the API address %p fails and names the variable',
  (apiUrl) => {
    expect(() => loadConfig(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must be the HTTPS address');
  },
);

test('a release build accepts an HTTPS address', () => {
  expect(loadConfig('https://api.example.com').name).toBe('Orthant');
});
