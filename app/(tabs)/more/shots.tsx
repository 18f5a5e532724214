export { SavedShotsScreen as default } from '@/screens/shots/SavedShotsScreen';
