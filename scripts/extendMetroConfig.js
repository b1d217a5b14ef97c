/** Adds the settings that every Metro project in this repository needs. */
function extendMetroConfig(config) {
  // The web build bundles its QR decoder, which is WebAssembly.
  config.resolver.assetExts.push('wasm');

  // Release builds inline EXPO_PUBLIC_ values, but Metro's cache key does not include them.
  const publicVariables = Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort();
  config.cacheVersion = JSON.stringify(publicVariables);

  return config;
}

module.exports = { extendMetroConfig };
