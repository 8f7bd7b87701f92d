export { ProviderPickerScreen as default } from '@/features/accounts/add/ProviderPickerScreen';
