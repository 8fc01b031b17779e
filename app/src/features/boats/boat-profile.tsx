import type { BoatType } from '@boat-logging/core/boats/boat';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';

// Drawn in a 64 by 48 box, bow to the right, with the waterline at y = 42.
const PROFILES: Record<BoatType, { hull: string; topsides: string }> = {
  sail: {
    hull: 'M9 36L57 34.5L50 42H13Z',
    topsides: 'M32 2V32H14Q20 15 32 2ZM35 6Q47 18 53 31.5L35 32Q38 20 35 6Z',
  },
  power: {
    hull: 'M4 32H30L61 28L52 42H6Z',
    topsides: 'M14 30L18 20H38L48 27.6L30 30ZM22 18L24 13H32L36 18ZM25 12L23 6H25L27 12Z',
  },
  speedboat: {
    hull: 'M11 34L61 29Q55 40 42 42H12Z',
    topsides: 'M28 30.5L30 23L44 29ZM3 28H10V34H9V42H6V34H3Z',
  },
  kayak: {
    hull: 'M2 35Q32 37.5 62 35Q54 42 32 42T2 35Z',
    topsides:
      'M26 34.5L27 25H32L34 34.5ZM29.5 16.5a3.5 3.5 0 1 0 .1 0ZM35 34.5L42 19L42.5 14L45.5 9L48.5 10.5L47 16L43.5 20L37 34.5Z',
  },
  jetski: {
    hull: 'M9 37H34L56 33Q53 40 44 42H11Z',
    topsides: 'M14 35L17 28L31 30L35 26L33 23H29V21H34.5L38 25Q49 26 54 31.5L34 35Z',
  },
  other: {
    hull: 'M8 31Q32 35 56 29Q54 39 47 42H12Z',
    topsides: 'M30 31V12H32V31ZM33 12L46 16.5L33 21Z',
  },
};
const WATERLINE_PATH = 'M2 45.5q3.75-2 7.5 0t7.5 0t7.5 0t7.5 0t7.5 0t7.5 0t7.5 0t7.5 0';

interface BoatProfileProps {
  type: BoatType;
  width: number;
  isOnPanel?: boolean;
}

export function BoatProfile({ type, width, isOnPanel }: BoatProfileProps) {
  const colors = useColors();
  const accent = isOnPanel ? colors.onPanelAccent : colors.accent;
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 64 48">
        <Path d={PROFILES[type].topsides} fill={accent} />
        <Path d={PROFILES[type].hull} fill={isOnPanel ? colors.onPanel : colors.text} />
        <Path
          d={WATERLINE_PATH}
          fill="none"
          stroke={accent}
          strokeWidth={1.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
