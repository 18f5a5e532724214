export { FindShotScreen as default } from '@/screens/shots/FindShotScreen';
