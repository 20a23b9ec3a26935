import { screen } from '@/lib/navigation';

export const selfServiceScreens = {
  MailSettings: screen({
    path: '/settings/email',
    title: 'Email',
    load: () => import('./mail-settings-screen'),
  }),
  ChangePassword: screen({
    path: '/settings/password',
    title: 'Change password',
    load: () => import('./change-password-screen'),
  }),
  DeleteAccount: screen({
    path: '/settings/delete-account',
    title: 'Delete my account',
    load: () => import('./delete-account-screen'),
  }),
  ForgotPassword: screen({
    path: '/forgot-password',
    title: 'Reset your password',
    access: 'guest',
    load: () => import('./lost-password-screen'),
  }),
  ResetPassword: screen({
    path: '/reset-password',
    title: 'Set a new password',
    access: 'anyone',
    load: () => import('./new-password-screen'),
  }),
  ConfirmAddress: screen({
    path: '/confirm-address',
    title: 'Confirm email',
    access: 'anyone',
    load: () => import('./confirm-address-screen'),
  }),
};
