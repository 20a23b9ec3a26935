import { z } from 'zod';
import { knownPassword, newPassword } from '../accounts';
import { emailAddress, route } from '../core';
import { linkToken } from '../mail';

export const passwordChange = z.object({ currentPassword: knownPassword, password: newPassword });
export const resetRequest = z.object({ email: emailAddress });
export const passwordReset = z.object({ token: linkToken, password: newPassword });
export const deletionInput = z.object({ password: knownPassword });

export const passwordRoutes = {
  change: route({
    method: 'PUT',
    path: '/me/password',
    summary: 'Change your password, which ends your other sessions',
    access: 'member',
    body: passwordChange,
  }),
  askToReset: route({
    method: 'POST',
    path: '/auth/password-resets',
    summary: 'Email a reset link. The answer does not tell whether the address has an account',
    access: 'anyone',
    body: resetRequest,
  }),
  reset: route({
    method: 'PUT',
    path: '/auth/password',
    summary: 'Set a new password with the token from a reset link, which ends every session',
    access: 'anyone',
    body: passwordReset,
  }),
};

export const ownDataRoutes = {
  download: route({
    method: 'GET',
    path: '/me/data.zip',
    summary: 'Everything you have stored, with your files, as one archive',
    access: 'member',
    response: 'file',
  }),
  deleteAccount: route({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account and everything in it',
    access: 'member',
    body: deletionInput,
  }),
};
