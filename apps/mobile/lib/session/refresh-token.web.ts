/** The token is in an httpOnly cookie, which the browser keeps and no script can read. */
export const refreshTokenStore = {
  usesCookie: true,
  read: (): Promise<string | undefined> => Promise.resolve(undefined),
  write: (): Promise<void> => Promise.resolve(),
};
