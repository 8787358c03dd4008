export { ManualWeatherScreen as default } from '@/features/today/presentation/manual-weather-screen';
