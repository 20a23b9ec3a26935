export * from './actions';
export { currentAccountId, updateMember, useMember, useSession } from './store';
