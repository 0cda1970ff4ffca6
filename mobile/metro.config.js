const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async (_, { platform, dev }) => {
  const isWeb = platform === 'web';
  if (!isWeb && !dev && !process.env.EXPO_PUBLIC_API_URL) {
    throw new Error(
      "A release needs EXPO_PUBLIC_API_URL: the club's address, such as https://club.example.com",
    );
  }
  // In a browser, a module runs only when first used, so the door opens sooner.
  return {
    transform: { experimentalImportSupport: true, inlineRequires: isWeb },
  };
};

module.exports = config;
