export { call, fetchFile, type CallArguments, type CallOptions } from './client';
export { invalidate, queryClient, updateCached } from './cache';
export { useOnline } from './connection';
export * from './errors';
export * from './hooks';
export { readAhead, readListAhead } from './reads';
export { SERVER_URL } from './server-address';
export { adoptSession, currentAccessToken, endSession, refreshSession } from './tokens';
export { absoluteUrl, routeUrl } from './urls';
