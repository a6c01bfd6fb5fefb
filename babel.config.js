const path = require('node:path');

const NATIVE_CONFIG_PATH = path.join(__dirname, 'platform/native/config.ts');

function assertReleaseApiUrl(apiUrl = '') {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `HOUSELIGHTS_API_URL must be an https:// address in a release build, received "${apiUrl}"`,
    );
  }
}

module.exports = api => {
  if (api.env('production')) {
    assertReleaseApiUrl(process.env.HOUSELIGHTS_API_URL);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: ['react-native-worklets/plugin'],
    overrides: [
      {
        // Limited to one file, so that no other variable of the build machine reaches the bundle.
        test: filename => filename === NATIVE_CONFIG_PATH,
        plugins: ['transform-inline-environment-variables'],
      },
    ],
  };
};
