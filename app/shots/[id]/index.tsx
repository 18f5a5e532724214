export { ShotScreen as default } from '@/screens/shots/ShotScreen';
