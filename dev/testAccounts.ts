/** Accounts that `npm run dev` creates in the development database. */
export const TEST_DRIVER = { email: 'driver@elektrota.test', password: 'driver-password' };
export const TEST_EDITOR = { email: 'editor@elektrota.test', password: 'editor-password' };
