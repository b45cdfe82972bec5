import { faArrowTrendDown } from "@fortawesome/free-solid-svg-icons/faArrowTrendDown";
import { faArrowTrendUp } from "@fortawesome/free-solid-svg-icons/faArrowTrendUp";
import { faBookOpen } from "@fortawesome/free-solid-svg-icons/faBookOpen";
import { faChartSimple } from "@fortawesome/free-solid-svg-icons/faChartSimple";
import { faCheck } from "@fortawesome/free-solid-svg-icons/faCheck";
import { faChevronDown } from "@fortawesome/free-solid-svg-icons/faChevronDown";
import { faChevronLeft } from "@fortawesome/free-solid-svg-icons/faChevronLeft";
import { faChevronRight } from "@fortawesome/free-solid-svg-icons/faChevronRight";
import { faCircleCheck } from "@fortawesome/free-solid-svg-icons/faCircleCheck";
import { faCircleInfo } from "@fortawesome/free-solid-svg-icons/faCircleInfo";
import { faCircleXmark } from "@fortawesome/free-solid-svg-icons/faCircleXmark";
import { faDeleteLeft } from "@fortawesome/free-solid-svg-icons/faDeleteLeft";
import { faDownload } from "@fortawesome/free-solid-svg-icons/faDownload";
import { faFire } from "@fortawesome/free-solid-svg-icons/faFire";
import { faGear } from "@fortawesome/free-solid-svg-icons/faGear";
import { faHeadphones } from "@fortawesome/free-solid-svg-icons/faHeadphones";
import { faLightbulb } from "@fortawesome/free-solid-svg-icons/faLightbulb";
import { faMinus } from "@fortawesome/free-solid-svg-icons/faMinus";
import { faPlay } from "@fortawesome/free-solid-svg-icons/faPlay";
import { faPlus } from "@fortawesome/free-solid-svg-icons/faPlus";
import { faRotateLeft } from "@fortawesome/free-solid-svg-icons/faRotateLeft";
import { faRotateRight } from "@fortawesome/free-solid-svg-icons/faRotateRight";
import { faStar } from "@fortawesome/free-solid-svg-icons/faStar";
import { faStop } from "@fortawesome/free-solid-svg-icons/faStop";
import { faStopwatch } from "@fortawesome/free-solid-svg-icons/faStopwatch";
import { faTrashCan } from "@fortawesome/free-solid-svg-icons/faTrashCan";
import { faTriangleExclamation } from "@fortawesome/free-solid-svg-icons/faTriangleExclamation";
import { faVolumeHigh } from "@fortawesome/free-solid-svg-icons/faVolumeHigh";
import { faVolumeXmark } from "@fortawesome/free-solid-svg-icons/faVolumeXmark";
import { faXmark } from "@fortawesome/free-solid-svg-icons/faXmark";
import Svg, { Path } from "react-native-svg";

const ICONS = {
  back: faChevronLeft,
  backspace: faDeleteLeft,
  celebration: faStar,
  chart: faChartSimple,
  check: faCheck,
  close: faXmark,
  correct: faCircleCheck,
  download: faDownload,
  expand: faChevronDown,
  flame: faFire,
  forward: faChevronRight,
  guide: faBookOpen,
  headphones: faHeadphones,
  hint: faLightbulb,
  info: faCircleInfo,
  minus: faMinus,
  muted: faVolumeXmark,
  play: faPlay,
  plus: faPlus,
  problem: faTriangleExclamation,
  replay: faRotateLeft,
  retry: faRotateRight,
  settings: faGear,
  speaker: faVolumeHigh,
  stop: faStop,
  stopwatch: faStopwatch,
  trash: faTrashCan,
  trendDown: faArrowTrendDown,
  trendUp: faArrowTrendUp,
  wrong: faCircleXmark,
};

/** Font Awesome's shapes can extend this far beyond their nominal box. */
const OVERSHOOT = 32;

export type IconName = keyof typeof ICONS;

type Props = { name: IconName; size: number; color: string };

export function Icon({ name, size, color }: Props) {
  const [width, height, , , path] = ICONS[name].icon;
  const scale = size / height;
  const [boxWidth, boxHeight] = [width + 2 * OVERSHOOT, height + 2 * OVERSHOOT];
  return (
    <Svg
      aria-hidden
      width={boxWidth * scale}
      height={boxHeight * scale}
      viewBox={`${-OVERSHOOT} ${-OVERSHOOT} ${boxWidth} ${boxHeight}`}
      style={UNSHRINKABLE}
    >
      <Path d={String(path)} fill={color} />
    </Svg>
  );
}

const UNSHRINKABLE = { flexShrink: 0 };
