export { EditShotScreen as default } from '@/screens/shots/EditShotScreen';
