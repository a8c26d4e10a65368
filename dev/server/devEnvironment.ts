/** The settings that every local server shares. */
export const DEV_ENVIRONMENT = {
  MAIL_FROM: 'Townlane <hello@townlane.example>',
  SUPPORT_EMAIL: 'support@townlane.example',
  AUTH_SECRET: 'local-development-secret-0123456789abcdef',
};
