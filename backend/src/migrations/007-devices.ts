export const devicesSql = `
SELECT 1;
`;
