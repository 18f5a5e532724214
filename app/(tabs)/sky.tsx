export { SkyScreen as default } from '@/screens/sky/SkyScreen';
