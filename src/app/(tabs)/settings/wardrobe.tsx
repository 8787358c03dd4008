export { WardrobeScreen as default } from '@/features/wardrobe/presentation/wardrobe-screen';
