import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Figure } from '@/components/Figure';
import { IconButton } from '@/components/IconButton';
import { BodyList } from '@/components/sky/BodyList';
import { describeBodies } from '@/helpers/sky/descriptions';
import { type Size, useLayoutSize } from '@/hooks/useLayoutSize';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Site } from '@/types/location';

import { useSkyScene } from '../useSkyScene';
import { HeadingReadout, RotatingDial } from './RotatingDial';

/** The heading and the list of bodies below the dial. */
const DETAILS_HEIGHT = 160;
const MIN_PORTRAIT_DIAMETER = 250;

const fitDiameter = ({ width, height }: Size, isLandscape: boolean): number =>
  isLandscape
    ? Math.min(height, 0.6 * width)
    : Math.min(
        width,
        height,
        Math.max(height - DETAILS_HEIGHT, MIN_PORTRAIT_DIAMETER),
      );

interface DialModeProps {
  site: Site;
  hasSensors: boolean;
  notice?: ReactNode;
}

export const DialMode = ({ site, hasSensors, notice }: DialModeProps) => {
  const { t } = useTranslation();
  const { isLandscape } = useWindowLayout();
  const { size, onLayout } = useLayoutSize();
  const scene = useSkyScene(site);
  const [isNorthUp, setIsNorthUp] = useState(false);
  const diameter = size && fitDiameter(size, isLandscape);

  const dial = diameter !== null && (
    <View className="self-center" style={{ width: diameter }}>
      <Figure
        summary={t('skyScene.summaries.dial', {
          bodies: describeBodies(Object.values(scene.bodies)),
        })}
        height={diameter}
      >
        {() => (
          <RotatingDial
            scene={scene}
            diameter={diameter}
            isNorthUp={isNorthUp}
          />
        )}
      </Figure>
    </View>
  );

  return (
    <>
      {!isLandscape && notice}
      <View
        testID="sky-viewport"
        className="flex-1 flex-row gap-6"
        onLayout={onLayout}
      >
        {isLandscape && dial}
        <ScrollView
          className="flex-1"
          alwaysBounceVertical={false}
          contentContainerClassName="grow justify-center gap-2"
        >
          {isLandscape ? notice : dial}
          <View>
            <View className="min-h-11 flex-row items-center justify-between pl-1">
              <HeadingReadout isNorthUp={isNorthUp} />
              {hasSensors && (
                <IconButton
                  icon="compass-outline"
                  label={t('sky.followSensors')}
                  isChecked={!isNorthUp}
                  onPress={() => setIsNorthUp(!isNorthUp)}
                />
              )}
            </View>
            <BodyList scene={scene} />
          </View>
        </ScrollView>
      </View>
    </>
  );
};
