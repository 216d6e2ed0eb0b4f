import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/context/theme';

const WIDTH = 240;
const HEIGHT = 184;
const TEXT_LINE_YS = [66, 78, 90, 102, 114];

const CURVED_PAGE_PATH = 'M120 50C100 32 70 34 46 46V140C70 128 100 126 120 144Z';
const FLAT_PAGE_PATH = 'M120 44H190Q194 44 194 48V140Q194 144 190 144H120Z';
const BRACKETS_PATH =
  'M24 44V30Q24 20 34 20H48M192 20H206Q216 20 216 30V44M216 140V154Q216 164 206 164H192M48 164H34Q24 164 24 154V140';
const CURVED_LINES_PATH = TEXT_LINE_YS.map((y) => `M58 ${y - 6}Q88 ${y - 17} 109 ${y - 4}`).join('');
const FLAT_LINES_PATH = `${TEXT_LINE_YS.map((y) => `M133 ${y - 4}H181`).join('')}M133 122H163`;

/** An open book in the scanner's brackets: the left page is curved, and the right one is flattened. */
export function ScanIllustration() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Rect width={WIDTH} height={HEIGHT} rx={28} fill={colors.primarySoft} />
      <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        <Path d={CURVED_PAGE_PATH} fill={colors.card} stroke={colors.textSecondary} strokeWidth={2} />
        <Path d={CURVED_LINES_PATH} stroke={colors.textSecondary} strokeOpacity={0.5} />
        <Path d={FLAT_PAGE_PATH} fill={colors.screen} stroke={colors.primary} />
        <Path d={FLAT_LINES_PATH} stroke={colors.primary} />
        <Path d={BRACKETS_PATH} stroke={colors.primary} strokeWidth={4} />
      </G>
    </Svg>
  );
}
