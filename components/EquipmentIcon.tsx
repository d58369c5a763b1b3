import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { TONES, type Tone } from '@/constants/theme';
import type { EquipmentKind } from '@/domain/control/equipment/types';
import { useTheme } from '@/hooks/useTheme';

import { FanIcon } from './FanIcon';
import { IconBadge } from './IconBadge';

const PUMP_BODY_PATH =
  'M5 4a2 2 0 0 1 2-2h3a2 2 0 0 1 2 2v1h6a3 3 0 0 1 3 3v3h1v2h-6v-2h1V9h-5v10h1a2 2 0 0 1 2 2v1H2v-1a2 2 0 0 1 2-2h1V9H2V5h3z';
const PUMP_DROP_PATH = 'M19 14.5c1.3 1.6 2 2.7 2 3.6a2 2 0 0 1-4 0c0-.9.7-2 2-3.6z';

interface EquipmentIconProps {
  kind: EquipmentKind;
  isRunning?: boolean;
  /** Defaults to `success` while running and `neutral` otherwise. */
  tone?: Tone;
  size?: number;
}

/** Ionicons has no fan or pump. They are drawn here, because a second icon font adds 1.3 MB. */
export function EquipmentIcon({
  kind,
  isRunning = false,
  tone = isRunning ? 'success' : 'neutral',
  size = 40,
}: EquipmentIconProps): ReactElement {
  const { colors } = useTheme();
  const color = colors[TONES[tone].content];
  const drawingSize = size * 0.55;
  const icons = {
    fan: <FanIcon size={drawingSize} color={color} isRunning={isRunning} />,
    pump: (
      <Svg width={drawingSize} height={drawingSize} viewBox="0 0 24 24" fill={color}>
        <Path d={PUMP_BODY_PATH} />
        <Path d={PUMP_DROP_PATH} />
      </Svg>
    ),
    led: 'bulb',
  } as const;
  return <IconBadge icon={icons[kind]} tone={tone} size={size} />;
}
