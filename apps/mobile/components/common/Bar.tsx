import Svg, { Line, Rect } from 'react-native-svg';
import { useAppTheme, type Tone } from '@/constants/theme';

/**
 * One bar of a chart or a meter, filled to a share of its width. One that runs past the edge is drawn with a break.
 * The figure always stands beside it in words.
 */
export function Bar({ share, tone = 'info', height = 12 }: { share: number; tone?: Tone; height?: number }) {
  const { tones, colors, card } = useAppTheme();
  const percent = Math.min(100, Math.max(2, share * 100));
  return (
    <Svg aria-hidden width="100%" height={height}>
      <Rect width="100%" height={height} rx={3} fill={colors.surfaceVariant} />
      {share > 0 && <Rect width={`${percent}%`} height={height} rx={3} fill={tones[tone].strong} />}
      {share > 1 &&
        [84, 88].map((x) => (
          <Line key={x} x1={`${x + 3}%`} y1={-1} x2={`${x}%`} y2={height + 1} stroke={card} strokeWidth={2.5} />
        ))}
    </Svg>
  );
}
