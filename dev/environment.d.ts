// The variables that the development tools and tests read. Expo types undeclared ones as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    DATABASE_URL?: string;
    EXPO_PUBLIC_API_PORT?: string;
    PATH?: string;
    PORT?: string;
    PREVIEW_URL?: string;
    SCREENSHOT_LOCALES?: string;
    SCREENSHOT_THEMES?: string;
    SCREENSHOT_WIDTHS?: string;
    TEST_SERVER?: string;
  }
}
