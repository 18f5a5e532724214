export { CameraProfilesScreen as default } from '@/screens/camera-profiles/CameraProfilesScreen';
