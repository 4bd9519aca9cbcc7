const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const IOS_SCHEMES = ['comgooglemaps', 'yandexnavi'];
const ANDROID_SCHEMES = ['google.navigation', 'yandexnavi'];

/**
 * Declares the navigation apps' URL schemes. Linking.canOpenURL fails for an undeclared scheme.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withNavigationAppSchemes(config) {
  const iosConfig = withInfoPlist(config, (mod) => {
    const declaredSchemes = mod.modResults.LSApplicationQueriesSchemes ?? [];
    mod.modResults.LSApplicationQueriesSchemes = [...new Set([...declaredSchemes, ...IOS_SCHEMES])];
    return mod;
  });
  return withAndroidManifest(iosConfig, (mod) => {
    const { manifest } = mod.modResults;
    const declaredSchemes = manifest.queries
      .flatMap((query) => query.intent ?? [])
      .map((intent) => intent.data?.[0]?.$['android:scheme']);
    for (const scheme of ANDROID_SCHEMES.filter((name) => !declaredSchemes.includes(name))) {
      manifest.queries.push({
        intent: [
          {
            action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
            data: [{ $: { 'android:scheme': scheme } }],
          },
        ],
      });
    }
    return mod;
  });
};
