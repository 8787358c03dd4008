import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { INK_COLOR } from './palettes';
import { VIEW_BOXES } from './paths';

type CanvasProps = Readonly<{
  viewBox: keyof typeof VIEW_BOXES;
  height: number;
  strokeWidth?: number;
  children: ReactNode;
}>;

/** A decorative drawing whose shapes inherit the ink outline. */
export function Canvas({ viewBox, height, strokeWidth = 2, children }: CanvasProps) {
  const box = VIEW_BOXES[viewBox];
  return (
    <View aria-hidden>
      <Svg
        width={(height * box.width) / box.height}
        height={height}
        viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}
      >
        <G
          stroke={INK_COLOR}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
          strokeLinecap="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}

/** Draws `children` inside `path` only, then redraws the outline of `path` over them. */
export function ClippedGroup({ path, children }: Readonly<{ path: string; children: ReactNode }>) {
  const id = `clip${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`}>{children}</G>
      <Path d={path} fill="none" />
    </>
  );
}
