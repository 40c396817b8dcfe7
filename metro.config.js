const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/theme/global.css',
  // NativeWind's default of 14 would shrink every spacing step on a phone.
  inlineRem: 16,
});
