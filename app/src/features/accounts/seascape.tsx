import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { useColors } from '../../ui/theme';

// The view box is 300 by 240, with the horizon at y = 150. The sky, sea and land extend beyond it
// on both sides, to fill a frame of any width.
const PATHS = {
  sky: 'M-900 0H1200V150H-900Z',
  stars:
    'M-96 44h.1M-40 20h.1M18 52h.1M64 16h.1M104 48h.1M158 22h.1M252 14h.1M282 62h.1M340 30h.1M396 70h.1',
  glow: 'M-2 150a130 130 0 0 1 260 0Z',
  sun: 'M103 150a26 26 0 1 1 50 0Z',
  hills:
    'M-900 150V120L-150 100Q-100 84 -56 106T20 124L60 150ZM262 150Q300 134 330 136T400 124T520 130L1200 120V150Z',
  sea: 'M-900 150H1200V240H-900Z',
  headland:
    'M-900 156V128L-120 132Q-60 114 -10 122T52 121L60 131L68 134L76 147L90 152Q20 158 -900 156Z',
  beam: 'M37 87L-900 -40V130Z',
  lighthouse: 'M30.6 128L33.5 93H40.5L43.4 128ZM31 92V90H43V92ZM32.5 84L37 79L41.5 84Z',
  lighthouseBand: 'M32 111L32.6 104H41.4L42 111Z',
  reflection: 'M106 155H150M114 161H146M112 167H136M122 173H138M124 179H131',
  ripples:
    'M-110 186h26M-60 214h36M-34 172h18M8 226h28M118 230h34M226 226h40M278 172h18M296 204h30M352 180h22M372 222h36',
  track: 'M82 162C56 165 28 170 32 178S98 184 90 194S50 204 68 211S130 212 166 207',
  mainsail: 'M213 44Q184 108 174 182L217 185Z',
  jib: 'M216 56Q262 116 277 187Q250 180 225 186Q234 120 216 56Z',
  mast: 'M214.3 40L219.5 190',
  wash: 'M170 214q7-3 14 0t14 0t14 0t14 0t14 0t14 0t14 0t14 -4',
  hull: 'M168 196Q226 197 282 190Q276 202 264 210H174ZM198 194.5L202 189H232L241 193Z',
  hullStripe: 'M170 201Q226 202 277 196',
};

/** A yacht at sunset, with the track that it has logged since the lighthouse. */
export function Seascape() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 300 240"
        preserveAspectRatio="xMidYMax meet"
        fill="none"
        strokeLinecap="round"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.onPanelAccent} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.onPanelAccent} stopOpacity={0.4} />
          </LinearGradient>
          <RadialGradient id="glow" cx={128} cy={150} r={130} gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={colors.signal} stopOpacity={0.6} />
            <Stop offset="1" stopColor={colors.signal} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={PATHS.sky} fill="url(#sky)" />
        <Path d={PATHS.stars} stroke={colors.onPanelMuted} strokeWidth={1.6} />
        <Path d={PATHS.glow} fill="url(#glow)" />
        <Path d={PATHS.sun} fill={colors.signal} />
        <Path d={PATHS.hills} fill={colors.panelBorder} />
        <Path d={PATHS.sea} fill={colors.onPanelAccent} fillOpacity={0.16} />
        <Path d={PATHS.beam} fill={colors.onPanel} fillOpacity={0.1} />
        <Path d={PATHS.lighthouse} fill={colors.onPanel} />
        <Path d={PATHS.lighthouseBand} fill={colors.signal} />
        <Circle cx={37} cy={87} r={2.6} fill={colors.onPanel} />
        <Path d={PATHS.headland} fill={colors.panel} />
        <Path d={PATHS.reflection} stroke={colors.signal} strokeWidth={2} strokeOpacity={0.8} />
        <Path d={PATHS.ripples} stroke={colors.onPanelAccent} strokeOpacity={0.3} />
        <Path
          d={PATHS.track}
          stroke={colors.onPanelAccent}
          strokeWidth={3}
          strokeDasharray="0.1 6"
        />
        <Circle
          cx={82}
          cy={162}
          r={3.5}
          fill={colors.panel}
          stroke={colors.onPanel}
          strokeWidth={2}
        />
        <Path d={PATHS.mainsail} fill={colors.onPanel} />
        <Path d={PATHS.jib} fill={colors.onPanelAccent} />
        <Path d={PATHS.mast} stroke={colors.onPanelMuted} strokeWidth={1.4} />
        <Path d={PATHS.wash} stroke={colors.onPanelAccent} strokeWidth={1.4} />
        <Path d={PATHS.hull} fill={colors.onPanel} />
        <Path d={PATHS.hullStripe} stroke={colors.panel} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, minHeight: 140 } });
