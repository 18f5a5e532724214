export { NewPlaceScreen as default } from '@/screens/locations/NewPlaceScreen';
