export { RootNavigator as default } from '@/features/shell/RootNavigator';

// A deep link opens above the mail list, so that its screen has somewhere to go back to.
export const unstable_settings = { anchor: 'index' };
