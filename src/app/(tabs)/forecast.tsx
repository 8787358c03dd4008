export { ForecastScreen as default } from '@/features/forecast/presentation/forecast-screen';
