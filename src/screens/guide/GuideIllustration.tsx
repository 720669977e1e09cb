import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { layoutStyles } from '../../ui/layout-styles';
import { useTheme } from '../../ui/useTheme';
import {
  CloudShape,
  DeviceShape,
  DocumentShape,
  DottedPath,
  PersonShape,
  PhotoShape,
  PoolShape,
  SymbolShape,
  TrashShape,
} from './illustration-shapes';
import type { GuideTopic } from './topics';

const SCENES: Record<GuideTopic, ReactNode> = {
  pooling: (
    <>
      <DottedPath path="M60 92Q68 116 100 126M150 70V126M240 92Q232 116 200 126" />
      <CloudShape x={58} y={66} scale={0.9} tintIndex={1} />
      <CloudShape x={150} y={44} tintIndex={2} />
      <CloudShape x={242} y={66} scale={0.9} tintIndex={3} />
      <PoolShape x={150} y={154} />
    </>
  ),
  copies: (
    <>
      <DottedPath path="M112 88Q144 58 180 58M112 112Q144 144 180 144" />
      <PhotoShape x={72} y={100} scale={1.5} degrees={-6} />
      <CloudShape x={222} y={54} scale={1.15} tintIndex={4} />
      <PhotoShape x={220} y={66} scale={0.6} />
      <SymbolShape x={256} y={74} scale={0.85} symbol="check" tintIndex={1} />
      <CloudShape x={222} y={138} scale={1.15} tintIndex={2} />
      <PhotoShape x={220} y={150} scale={0.6} />
      <SymbolShape x={256} y={158} scale={0.85} symbol="check" tintIndex={1} />
    </>
  ),
  trash: (
    <>
      <DottedPath path="M138 50Q196 14 226 78" />
      <DocumentShape x={84} y={76} degrees={-12} tintIndex={3} lineCount={3} />
      <PhotoShape x={116} y={80} scale={0.9} degrees={12} />
      <TrashShape x={100} y={130} />
      <SymbolShape x={134} y={160} scale={1.15} symbol="clock" tintIndex={2} />
      <PhotoShape x={228} y={120} scale={1.25} degrees={6} />
      <SymbolShape x={256} y={150} symbol="undo" tintIndex={1} />
    </>
  ),
  recovery: (
    <>
      <DottedPath path="M54 78Q60 52 96 52M140 84Q146 116 190 116" />
      <DeviceShape x={54} y={128} scale={0.6} degrees={-12} />
      <SymbolShape x={78} y={156} scale={0.9} symbol="cross" tintIndex={3} />
      <CloudShape x={138} y={54} scale={1.05} tintIndex={0} />
      <DeviceShape x={234} y={102} scale={1.1} />
      <SymbolShape x={268} y={162} symbol="check" tintIndex={1} />
    </>
  ),
  sharing: (
    <>
      <DottedPath path="M108 100H226M164 84Q180 48 210 46M164 116Q180 152 210 154" />
      <PhotoShape x={66} y={100} scale={1.5} degrees={-6} />
      <SymbolShape x={156} y={100} scale={1.6} symbol="link" tintIndex={0} />
      <PersonShape x={234} y={46} tintIndex={1} />
      <PersonShape x={252} y={100} tintIndex={2} />
      <PersonShape x={234} y={154} tintIndex={3} />
    </>
  ),
  versions: (
    <>
      <DottedPath path="M58 162H228" />
      <DocumentShape x={58} y={104} scale={0.95} tintIndex={2} lineCount={1} />
      <DocumentShape x={134} y={95} scale={1.25} tintIndex={4} lineCount={2} />
      <DocumentShape x={226} y={82} scale={1.65} tintIndex={0} lineCount={4} />
      <SymbolShape x={58} y={162} scale={0.85} symbol="clock" tintIndex={2} />
      <SymbolShape x={134} y={162} scale={0.85} symbol="undo" tintIndex={4} />
      <SymbolShape x={226} y={162} symbol="check" tintIndex={1} />
    </>
  ),
};

interface GuideIllustrationProps {
  topic: GuideTopic;
  height: number;
  radius: number;
}

export function GuideIllustration({ topic, height, radius }: GuideIllustrationProps) {
  const { direction, tones } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        { borderRadius: radius, backgroundColor: tones.accent.wash },
        direction === 'rtl' && layoutStyles.mirrored,
      ]}
    >
      <Svg width="100%" height={height} viewBox="0 0 300 200">
        {SCENES[topic]}
      </Svg>
    </View>
  );
}
