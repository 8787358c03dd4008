export { ChangeRugScreen as default } from '@/features/today/presentation/change-rug-screen';
