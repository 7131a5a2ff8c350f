import type { AppConfig } from '../src/services/platform/platform';

export function createDevAppConfig(apiUrl: string): AppConfig {
  return {
    apiUrl,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    applicationId: 'app.sijil',
    version: '1.0.0',
  };
}
