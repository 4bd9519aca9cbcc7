/**
 * Replaces Expo native modules by name, so that an adapter can be tested through its library's real
 * JavaScript. Call it before loading the adapter.
 */
export function replaceNativeModules(modules: Record<string, object>): void {
  const core = jest.requireMock<{ requireNativeModule(name: string): object }>('expo-modules-core');
  const { requireNativeModule } = core;
  core.requireNativeModule = (name) => modules[name] ?? requireNativeModule(name);
}
