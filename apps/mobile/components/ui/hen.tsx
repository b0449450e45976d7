import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/context/theme';
import { HEN_PATH } from '@/lib/look/brand';
import type { ColorName } from '@/lib/look/palette';

export function Hen({ size, color }: { size: number; color: ColorName }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={HEN_PATH} fillRule="evenodd" fill={useTheme().colors[color]} />
      </Svg>
    </View>
  );
}
