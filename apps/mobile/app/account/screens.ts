import { screen } from '@/lib/navigation';

export const accountScreens = {
  SignIn: screen({
    path: '/sign-in',
    title: 'Sign in',
    access: 'guest',
    load: () => import('./sign-in-screen'),
  }),
  SignUp: screen({
    path: '/sign-up',
    title: 'Sign up',
    access: 'guest',
    load: () => import('./sign-up-screen'),
  }),
  Onboarding: screen({
    path: '/welcome',
    title: 'Welcome',
    access: 'newcomer',
    load: () => import('./onboarding-screen'),
  }),
  Settings: screen({
    path: '/settings',
    title: 'Settings',
    menu: { section: 'Account', icon: 'settings' },
    load: () => import('./settings-screen'),
  }),
};
