export { LogScreen as default } from '@/features/log/presentation/log-screen';
