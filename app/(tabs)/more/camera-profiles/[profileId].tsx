export { EditProfileScreen as default } from '@/screens/camera-profiles/EditProfileScreen';
