export { PrivacyScreen as default } from '@/features/settings/presentation/privacy-screen';
