export { ComfortGuideScreen as default } from '@/features/today/presentation/comfort-guide-screen';
