import { View } from 'react-native';

import type { TimeFormat } from '@/helpers/format';
import type { Site } from '@/types/location';

interface SkyPreviewProps {
  site: Site;
  instantMs: number;
  timeFormat: TimeFormat;
  height: number;
}

export const SkyPreview = ({ height }: SkyPreviewProps) => (
  <View className="bg-astronomical" style={{ height }} />
);
