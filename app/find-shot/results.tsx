export { ShotMatchesScreen as default } from '@/screens/shots/ShotMatchesScreen';
