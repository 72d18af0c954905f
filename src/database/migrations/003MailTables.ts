export const CREATE_MAIL_TABLES = `SELECT 1`;
