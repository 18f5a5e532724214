export { RemoveAdsScreen as default } from '@/screens/ads/RemoveAdsScreen';
