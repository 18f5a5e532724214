export { NewProfileScreen as default } from '@/screens/camera-profiles/NewProfileScreen';
