const { getDefaultConfig } = require("expo/metro-config");

/** Returns the Metro configuration shared by the production and dev project roots. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("onnx", "bin", "woff2");
  // A module is evaluated at its first use instead of at launch. Bare imports stay eager.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // A DOM component's transform holds its absolute path, and all checkouts share one cache.
  config.cacheVersion += __dirname;
  if (process.env.NODE_ENV === "production") {
    // Exports inline EXPO_PUBLIC_ values into cached transforms, so they belong in the cache key.
    const publicVariables = Object.entries(process.env).filter(([name]) =>
      name.startsWith("EXPO_PUBLIC_"),
    );
    config.cacheVersion += JSON.stringify(publicVariables.sort());
  }
  return config;
}

module.exports = { createMetroConfig };
