import { parseFirebaseSettings } from './firebaseSettings';

const environment = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.example/',
};

test('drops the trailing slash of the functions address', () => {
  expect(parseFirebaseSettings(environment).functionsUrl).toBe('https://functions.example');
});

test.each(Object.keys(environment))('names a missing %s', (name) => {
  expect(() => parseFirebaseSettings({ ...environment, [name]: undefined })).toThrow(name);
});

test('refuses a functions address without TLS', () => {
  expect(() =>
    parseFirebaseSettings({
      ...environment,
      EXPO_PUBLIC_FUNCTIONS_URL: 'http://functions.example',
    }),
  ).toThrow('https://');
});
