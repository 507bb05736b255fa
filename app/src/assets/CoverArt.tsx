import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {brand} from '../constants/palettes';

type Motif = (seed: number) => ReactElement[];

const times = (count: number): number[] => [...Array(count).keys()];

const record: Motif = () => [
  <Circle
    key="disc"
    cx={290}
    cy={62}
    r={128}
    fill={brand.night}
    opacity={0.78}
  />,
  ...times(7).map(groove => (
    <Circle
      key={groove}
      cx={290}
      cy={62}
      r={54 + groove * 11}
      fill="none"
      stroke={brand.peach}
      opacity={0.2}
    />
  )),
  <Circle key="label" cx={290} cy={62} r={38} fill={brand.amber} />,
  <Circle key="hole" cx={290} cy={62} r={5} fill={brand.night} />,
];

const levels: Motif = seed =>
  times(19).map(bar => {
    const height = 24 + bar * 3 + Math.abs(Math.sin(seed + bar * 0.9)) * 70;
    return (
      <Rect
        key={bar}
        x={8 + bar * 19}
        y={84 - height / 2}
        width={10}
        height={height}
        rx={5}
        fill={brand.cream}
        opacity={0.1 + bar * 0.035}
      />
    );
  });

const beams: Motif = seed => [
  ...times(6).map(beam => {
    const foot = -190 + beam * 125 + (seed % 50);
    return (
      <Path
        key={beam}
        d={`M290 44L${foot} 200h64Z`}
        fill={brand.cream}
        opacity={0.24}
      />
    );
  }),
  <Circle
    key="halo"
    cx={290}
    cy={44}
    r={46}
    fill={brand.cream}
    opacity={0.25}
  />,
  <Circle key="lamp" cx={290} cy={44} r={28} fill={brand.cream} />,
];

const waves: Motif = seed =>
  times(9).map(wave => (
    <Path
      key={wave}
      d={`M-10 ${96 + wave * 9}C90 ${(seed % 40) + wave * 15} 190 ${190 - wave * 11} 370 ${wave * 13 - 24}`}
      fill="none"
      stroke={brand.cream}
      strokeWidth={3}
      opacity={0.7 - wave * 0.07}
    />
  ));

const motifs = [record, levels, beams, waves];

const grounds = [
  [brand.flame, brand.amber],
  [brand.wine, brand.flame],
  [brand.crimson, brand.orange],
] as const;

const hash = (text: string): number =>
  [...text].reduce(
    (sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 99991,
    7,
  );

/** Fills its parent, and darkens towards the foot so that white text reads. */
export const CoverArt = ({seed}: {seed: string}): ReactElement => {
  const id = useId().replace(/\W/g, '');
  const number = hash(seed);
  const [from, to] = grounds[number % grounds.length] ?? grounds[0];
  const motif = motifs[number % motifs.length] ?? record;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 200"
        preserveAspectRatio="xMaxYMin slice">
        <Defs>
          <LinearGradient id={`${id}ground`} x1="0" y1="1" x2="1" y2="0">
            <Stop offset="0" stopColor={from} />
            <Stop offset="1" stopColor={to} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={200} fill={`url(#${id}ground)`} />
        <G>{motif(number)}</G>
      </Svg>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={`${id}shade`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.1" stopColor={brand.shade} stopOpacity={0} />
            <Stop offset="0.55" stopColor={brand.shade} stopOpacity={0.55} />
            <Stop offset="1" stopColor={brand.shade} stopOpacity={0.88} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}shade)`} />
      </Svg>
    </View>
  );
};
