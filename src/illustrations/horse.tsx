import { StyleSheet, View } from 'react-native';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { useColors } from '@/theme/use-colors';

import { Canvas, ClippedGroup } from './canvas';
import { COAT_PALETTES, INK_COLOR, type CoatColor } from './palettes';
import { CLIPPED_AREA_PATHS, HORSE_PATHS } from './paths';

export type ClipStyle = 'none' | keyof typeof CLIPPED_AREA_PATHS;

type HorseShapesProps = Readonly<{ coatColor: CoatColor; clip?: ClipStyle }>;

/** Everything that is visible in the avatar's view box. */
function BodyShapes({ coatColor, clip = 'none' }: HorseShapesProps) {
  const { body, shade, mane } = COAT_PALETTES[coatColor];
  return (
    <>
      <Path d={HORSE_PATHS.farEar} fill={shade} />
      <Path d={HORSE_PATHS.body} fill={body} />
      {clip !== 'none' && (
        <ClippedGroup path={HORSE_PATHS.body}>
          <Path
            d={CLIPPED_AREA_PATHS[clip]}
            fill="#FFFFFF"
            opacity={0.34}
            fillRule="evenodd"
            stroke="none"
          />
        </ClippedGroup>
      )}
      <Path d={HORSE_PATHS.contours} fill="none" stroke={shade} />
      <Path d={HORSE_PATHS.mane} fill={mane} />
      <Path d={HORSE_PATHS.nearEar} fill={body} />
      <Path d={HORSE_PATHS.forelock} fill={mane} />
      <Ellipse cx={66} cy={77} rx={3.2} ry={3.6} fill={INK_COLOR} stroke="none" />
      <Circle cx={65} cy={75.8} r={1} fill="#FFFFFF" stroke="none" />
      <Path d={HORSE_PATHS.muzzle} fill="none" />
    </>
  );
}

export function HorseIllustration(props: HorseShapesProps & Readonly<{ height: number }>) {
  const { coatColor, clip, height } = props;
  const { shade, mane } = COAT_PALETTES[coatColor];
  return (
    <Canvas viewBox="horse" height={height}>
      <Ellipse cx={228} cy={301} rx={132} ry={7} fill={INK_COLOR} opacity={0.12} stroke="none" />
      <Path d={HORSE_PATHS.farLegs} fill={shade} />
      <Path d={HORSE_PATHS.farHooves} fill="#3B3532" />
      <Path d={HORSE_PATHS.tail} fill={mane} />
      <BodyShapes coatColor={coatColor} clip={clip} />
      <Path d={HORSE_PATHS.nearHooves} fill="#4A433F" />
    </Canvas>
  );
}

export function HorseAvatar({ coatColor, size }: Readonly<{ coatColor: CoatColor; size: number }>) {
  const colors = useColors();
  return (
    <View style={[styles.avatar, { borderRadius: size / 2, backgroundColor: colors.avatarFill }]}>
      <Canvas viewBox="avatar" height={size}>
        <BodyShapes coatColor={coatColor} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { overflow: 'hidden' } });
