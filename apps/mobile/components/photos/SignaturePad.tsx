import { strokesHaveInk, type Point } from '@ovens/domain';
import { useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button, Row, Stack } from '@/components/common';
import { RADIUS, SIGNATURE, SPACE } from '@/constants/theme';
import { useLink } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { Pen, pictureOf } from '@/platform/pen';
import { keepImage, type KeptPhoto } from '@/service/photos';

/** Strokes are kept in these units, so that they fit any pad after a rotation or a restart. */
const [WIDTH, HEIGHT] = [600, 300];
/** The height of the app bar, the pad's own buttons and the footer, which the pad must fit between in landscape. */
const AROUND_PAD = 208;
const LEAST_HEIGHT = 120;
const THICKNESS = 4;

export type Strokes = Point[][];
export const isSigned = (strokes: Strokes) => strokesHaveInk(strokes, WIDTH);

/** A curve through the midpoints, which is smooth however few points a slow phone reports. */
function pathThrough(stroke: Point[]): string {
  const bends = stroke.map(({ x, y }, index) => {
    const next = stroke[index + 1] ?? { x, y };
    return `${index ? '' : `M${x} ${y}`}Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
  });
  return bends.join('');
}

export interface Pad {
  /** Turns what is drawn into an image on the phone. */
  capture(): Promise<KeptPhoto>;
  /** As `capture`, for a signature that several records each keep. */
  captureCopies(count: number): Promise<KeptPhoto[]>;
}

export function SignaturePad({
  strokes,
  onChange,
  ref
}: {
  strokes: Strokes;
  /** Without it, the signature is only shown. */
  onChange?(strokes: Strokes): void;
  ref: Ref<Pad>;
}) {
  const { t } = useWords();
  const { folder } = useLink();
  const room = Math.max(LEAST_HEIGHT, useWindowDimensions().height - AROUND_PAD);
  const paper = useRef<View>(null);
  const [scale, setScale] = useState(1);
  const [drawing, setDrawing] = useState<Point[]>([]);
  const stroke = useRef<Point[]>([]);

  const path = [...strokes, drawing].map(pathThrough).join('');

  useImperativeHandle(ref, () => {
    const look = { paper: SIGNATURE.paper, ink: SIGNATURE.ink, thickness: THICKNESS };
    const draw = () => pictureOf({ ...look, view: paper, path, width: WIDTH, height: HEIGHT });
    const keep = async (uri: string) => (await keepImage(folder, uri, 'signature.png')).photo;
    return {
      capture: () => draw().then(keep),
      captureCopies: (count) => draw().then((uri) => Promise.all(Array.from({ length: count }, () => keep(uri))))
    };
  });

  const pen = useMemo(() => {
    const within = (value: number, most: number) => Math.round(Math.min(most, Math.max(0, value * scale)));
    const draw = ({ x, y }: Point) =>
      setDrawing((stroke.current = [...stroke.current, { x: within(x, WIDTH), y: within(y, HEIGHT) }]));
    const lift = () => {
      if (stroke.current.length) onChange?.([...strokes, stroke.current]);
      setDrawing((stroke.current = []));
    };
    return { onPoint: draw, onLift: lift };
  }, [onChange, scale, strokes]);

  const drawn = (
    <View
      role="img"
      aria-label={t(onChange ? 'signature.pad' : 'signing.title')}
      collapsable={false}
      style={styles.frame}
    >
      <View
        ref={paper}
        collapsable={false}
        style={styles.paper}
        onLayout={({ nativeEvent }) => setScale(WIDTH / (nativeEvent.layout.width || WIDTH))}
      >
        <Svg
          width={WIDTH / scale}
          height={HEIGHT / scale}
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          style={StyleSheet.absoluteFill}
        >
          <Path
            d={path}
            fill="none"
            stroke={SIGNATURE.ink}
            strokeWidth={THICKNESS}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {/* The line is outside the captured view. Otherwise the server would count it as ink. */}
      <View style={styles.rule} />
    </View>
  );
  if (!onChange) return <View style={styles.kept}>{drawn}</View>;
  return (
    <Stack gap="xs" style={[styles.pad, { maxWidth: (room * WIDTH) / HEIGHT }]}>
      <Pen {...pen}>{drawn}</Pen>
      <Row wrap style={styles.tools}>
        <Button mode="text" icon="undo" label={t('signature.undo')} onPress={() => onChange(strokes.slice(0, -1))} />
        <Button mode="text" icon="eraser" label={t('common.clear')} onPress={() => onChange([])} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', alignSelf: 'center' },
  kept: { maxWidth: WIDTH / 2 },
  frame: { borderWidth: 1, borderColor: SIGNATURE.rule, borderRadius: RADIUS, overflow: 'hidden' },
  paper: { aspectRatio: WIDTH / HEIGHT, backgroundColor: SIGNATURE.paper },
  rule: {
    position: 'absolute',
    left: SPACE.xl,
    right: SPACE.xl,
    bottom: '22%',
    height: 1,
    backgroundColor: SIGNATURE.rule,
    pointerEvents: 'none'
  },
  tools: { justifyContent: 'flex-end' }
});
