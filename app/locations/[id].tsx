export { EditPlaceScreen as default } from '@/screens/locations/EditPlaceScreen';
