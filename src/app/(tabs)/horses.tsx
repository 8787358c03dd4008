export { HorsesScreen as default } from '@/features/horse-management/presentation/horses-screen';
