export interface SystemService {
  appVersion: string;
  /** The phone's preferred language as an ISO 639 code, such as `tr`. */
  getLanguageCode(): string | null;
  generateUuid(): string;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Themes the native dialogs and the share sheet. `system` follows the phone's setting. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
  hideSplashScreen(): void;
}
