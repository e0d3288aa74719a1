export const DEV_PAGE_PORT = 5173;
export const DEV_BACKEND_PORT = 3000;

/** The backend's settings for development and tests, without `DATABASE_URL` and `SMTP_URL`. */
export const DEV_SETTINGS = {
  PUBLIC_URL: `http://localhost:${DEV_BACKEND_PORT}`,
  MAIL_FROM: 'Foyer <foyer@foyer.example>',
  PIN_SECRET: 'development-only-pin-secret-0123456789',
  HOST: '127.0.0.1',
  PORT: '0',
};
