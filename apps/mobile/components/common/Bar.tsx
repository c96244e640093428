import Svg, { Rect } from 'react-native-svg';
import { useAppTheme, type Tone } from '@/constants/theme';

/** One bar of a chart or a meter, filled to a share between 0 and 1. The figure always stands beside it in words. */
export function Bar({ share, tone = 'info', height = 12 }: { share: number; tone?: Tone; height?: number }) {
  const { tones, colors } = useAppTheme();
  return (
    <Svg aria-hidden width="100%" height={height}>
      <Rect width="100%" height={height} rx={3} fill={colors.surfaceVariant} />
      {share > 0 && <Rect width={`${Math.max(2, share * 100)}%`} height={height} rx={3} fill={tones[tone].strong} />}
    </Svg>
  );
}
