export { NewShotScreen as default } from '@/screens/shots/NewShotScreen';
