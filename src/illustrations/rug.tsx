import { Path } from 'react-native-svg';

import { useColors } from '@/theme/use-colors';

import { Canvas, ClippedGroup } from './canvas';
import { RUG_PALETTES, type RugAppearance } from './palettes';
import { RUG_PATHS } from './paths';

function createQuiltingPath(spacing: number): string {
  return Array.from({ length: Math.ceil(400 / spacing) }, (_, index) => {
    const x = 40 + index * spacing;
    return `M${x} 80 l-110 140 M${x - 110} 80 l110 140`;
  }).join(' ');
}

const QUILTING_PATHS = { medium: createQuiltingPath(34), heavy: createQuiltingPath(22) };

export function RugShapes({ color, weightClass, hasNeckCover }: RugAppearance) {
  const { fabric, trim } = RUG_PALETTES[color];
  return (
    <>
      <Path d={RUG_PATHS.outline} fill={fabric} />
      <ClippedGroup path={RUG_PATHS.outline}>
        {weightClass === 'light' && (
          <Path
            d={RUG_PATHS.seam}
            fill="none"
            stroke="#FFFFFF"
            strokeWidth={1}
            strokeDasharray="4 5"
            opacity={0.3}
          />
        )}
        {(weightClass === 'medium' || weightClass === 'heavy') && (
          <Path
            d={QUILTING_PATHS[weightClass]}
            fill="none"
            stroke="#FFFFFF"
            strokeWidth={1}
            opacity={0.16}
          />
        )}
        <Path d={RUG_PATHS.binding} fill="none" stroke={trim} strokeWidth={13} />
        <Path d={RUG_PATHS.straps} fill="none" strokeWidth={5.5} opacity={0.45} />
      </ClippedGroup>
      <Path d={RUG_PATHS.buckles} fill={trim} strokeWidth={1.2} />
      {hasNeckCover && (
        <>
          <Path d={RUG_PATHS.neckCover} fill={fabric} />
          <Path d={RUG_PATHS.neckCoverBinding} fill="none" stroke={trim} strokeWidth={4} />
        </>
      )}
    </>
  );
}

export function RugIllustration({ rug, height }: Readonly<{ rug: RugAppearance; height: number }>) {
  return (
    <Canvas viewBox={rug.hasNeckCover ? 'rugWithNeckCover' : 'rug'} height={height}>
      <RugShapes {...rug} />
    </Canvas>
  );
}

/** A simplified rug for rows and labels. null draws a dashed outline. */
export function RugIcon({ rug, height }: Readonly<{ rug: RugAppearance | null; height: number }>) {
  const colors = useColors();
  const palette = rug && RUG_PALETTES[rug.color];
  return (
    <Canvas viewBox="rug" height={height} strokeWidth={150 / height}>
      {palette ? (
        <>
          <Path d={RUG_PATHS.outline} fill={palette.fabric} stroke={colors.artworkOutline} />
          <Path d={RUG_PATHS.insetBinding} fill="none" stroke={palette.trim} strokeWidth={8} />
        </>
      ) : (
        <Path
          d={RUG_PATHS.outline}
          fill="none"
          stroke={colors.controlBorder}
          strokeDasharray="14 16"
        />
      )}
    </Canvas>
  );
}
