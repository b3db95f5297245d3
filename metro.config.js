const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Swapping the module, not branching inside it, keeps the stand-in out of a normal phone build.
config.resolver.resolveRequest = (context, name, platform) => {
  const demo = platform === 'web' || process.env.DEMO === '1';
  const target = demo && name === './phoneEdition' ? './demoEdition' : name;
  return context.resolveRequest(context, target, platform);
};

// A module is run when it is first used, not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
