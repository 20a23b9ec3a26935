/** Set when the phone app is bundled. `npm run phone` sets it to this computer's address. */
export const SERVER_URL = String(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3001').replace(
  /\/$/,
  '',
);
